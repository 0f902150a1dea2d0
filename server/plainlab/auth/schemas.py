from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from plainlab.account.schemas import AccountResponse
from plainlab.enums import Language
from plainlab.schemas import RequestSchema, Schema

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(RequestSchema):
    email: EmailAddress
    # The language of the e-mail.
    language: Language


class CodeVerification(RequestSchema):
    email: EmailAddress
    code: str = Field(pattern=r"^[0-9]{6}$")
    # The interface language of a new account.
    language: Language


class SignInResponse(Schema):
    token: str
    account: AccountResponse
