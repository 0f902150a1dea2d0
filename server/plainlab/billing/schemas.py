from pydantic import Field

from plainlab.billing.models import Store
from plainlab.schemas import RequestSchema


class Receipt(RequestSchema):
    store: Store
    # The App Store's signed transaction (JWS), or Play's purchase JSON exactly as it was signed.
    payload: str = Field(min_length=1, max_length=20_000)
    # Play's signature of the payload, in base64.
    signature: str = Field("", max_length=2_000)
