from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from plainlab.schemas import RequestSchema, Schema

MAX_ENCODED_LENGTH = 20_000
# WebAuthn's limit of 1,023 bytes, in base64url.
MAX_CREDENTIAL_ID_LENGTH = 1_364


class PasskeyOptions(Schema):
    # WebAuthn's creation or request options in their JSON form, which the app passes to the system unchanged.
    public_key: dict[str, Any]


class AuthenticatorResponse(RequestSchema):
    """Binary values are in base64url."""

    client_data_json: str = Field(alias="clientDataJSON", max_length=MAX_ENCODED_LENGTH)


class AttestationResponse(AuthenticatorResponse):
    attestation_object: str = Field(max_length=MAX_ENCODED_LENGTH)


class AssertionResponse(AuthenticatorResponse):
    authenticator_data: str = Field(max_length=MAX_ENCODED_LENGTH)
    signature: str = Field(max_length=MAX_ENCODED_LENGTH)


class PasskeyRegistration(RequestSchema):
    raw_id: str = Field(max_length=MAX_CREDENTIAL_ID_LENGTH)
    response: AttestationResponse


class PasskeyAssertion(RequestSchema):
    raw_id: str = Field(max_length=MAX_CREDENTIAL_ID_LENGTH)
    response: AssertionResponse


class PasskeyResponse(Schema):
    id: UUID
    provider_name: str | None
    created_at: datetime
    last_used_at: datetime | None
