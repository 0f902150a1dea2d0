from typing import Annotated, cast

from fastapi import APIRouter, Depends, Request

from plainlab.account.schemas import AccountResponse
from plainlab.account.service import describe_account
from plainlab.auth.dependencies import CurrentUser
from plainlab.billing.receipts import ReceiptVerifier
from plainlab.billing.schemas import Receipt
from plainlab.billing.service import grant_lifetime_access
from plainlab.dependencies import AppResources, DatabaseSession

router = APIRouter(prefix="/entitlement", tags=["billing"])


async def get_receipt_verifier(request: Request) -> ReceiptVerifier:
    return cast(ReceiptVerifier, request.app.state.receipt_verifier)


@router.post("/verify")
def verify_receipt(
    receipt: Receipt,
    session: DatabaseSession,
    resources: AppResources,
    user: CurrentUser,
    verifier: Annotated[ReceiptVerifier, Depends(get_receipt_verifier)],
) -> AccountResponse:
    """Unlock lifetime access and resume the reports that the free limit stopped. Repeating it is harmless."""
    grant_lifetime_access(session, resources, user, receipt.store, verifier.verify_receipt(receipt))
    return describe_account(session, user)
