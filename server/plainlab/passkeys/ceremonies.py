"""WebAuthn registration and authentication. Passkeys are discoverable, so signing in needs no address."""

import struct
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus

from fido2.cose import ES256, RS256
from fido2.server import Fido2Server
from fido2.webauthn import (
    AttestedCredentialData,
    AuthenticationResponse,
    PublicKeyCredentialRpEntity,
    PublicKeyCredentialUserEntity,
    RegistrationResponse,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)
from sqlalchemy import select
from sqlalchemy.orm import Session

from plainlab.account.locking import lock_account
from plainlab.account.models import User
from plainlab.database import get_current_time
from plainlab.errors import ApiError, ApiErrorCode
from plainlab.passkeys.challenges import CHALLENGE_LIFETIME_SECONDS, consume_challenge, store_challenge
from plainlab.passkeys.models import Passkey
from plainlab.passkeys.schemas import PasskeyAssertion, PasskeyOptions, PasskeyRegistration
from plainlab.passkeys.service import list_passkeys
from plainlab.resources import Resources
from plainlab.settings import Settings

SIGN_IN_SCOPE = "sign-in"
ALGORITHMS = (ES256.ALGORITHM, RS256.ALGORITHM)
PROVIDER_NAMES_BY_AAGUID = {
    "fbfc3007-154e-4ecc-8c0b-6e020557d7bd": "iCloud Keychain",
    "ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4": "Google Password Manager",
    "53414d53-554e-4700-0000-000000000000": "Samsung Pass",
    "bada5566-a7aa-401f-bd96-45619a55120d": "1Password",
    "d548826e-79b4-db40-a3d8-11116f7e8349": "Bitwarden",
}
# fido2 reports a refusal as ValueError and lets its parsers' own exceptions through.
VERIFICATION_ERRORS = (ValueError, TypeError, LookupError, AssertionError, RecursionError, struct.error)


def create_relying_party(settings: Settings) -> Fido2Server:
    entity = PublicKeyCredentialRpEntity(name="Plainlab", id=settings.passkey_domain)
    server = Fido2Server(entity, verify_origin=settings.is_passkey_origin)
    server.allowed_algorithms = [parameters for parameters in server.allowed_algorithms if parameters.alg in ALGORITHMS]
    server.timeout = CHALLENGE_LIFETIME_SECONDS * 1000  # type: ignore[assignment]
    return server


@contextmanager
def translate_verification_errors() -> Iterator[None]:
    try:
        yield
    except VERIFICATION_ERRORS as error:
        raise ApiError(HTTPStatus.UNAUTHORIZED, ApiErrorCode.INVALID_PASSKEY, f"passkey refused: {error}") from error


def find_passkey(session: Session, credential_id: bytes) -> Passkey | None:
    return session.scalar(select(Passkey).where(Passkey.credential_id == credential_id))


def begin_registration(session: Session, resources: Resources, user: User) -> PasskeyOptions:
    options, state = create_relying_party(resources.settings).register_begin(
        PublicKeyCredentialUserEntity(id=user.id.bytes, name=user.email, display_name=user.email),
        [AttestedCredentialData(passkey.credential_data) for passkey in list_passkeys(session, user)],
        resident_key_requirement=ResidentKeyRequirement.REQUIRED,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    store_challenge(resources, str(user.id), state)
    return PasskeyOptions(public_key=dict(options.public_key))


def complete_registration(session: Session, resources: Resources, user: User, body: PasskeyRegistration) -> None:
    with translate_verification_errors():
        registration = RegistrationResponse.from_dict(body.model_dump())
        state = consume_challenge(resources, str(user.id), registration.response.client_data.challenge)
        authenticator_data = create_relying_party(resources.settings).register_complete(state, registration)
        credential = authenticator_data.credential_data
        if credential is None or credential.credential_id != registration.raw_id:
            raise ValueError("rawId differs from the attested credential id")
        if credential.public_key.ALGORITHM not in ALGORITHMS:
            raise ValueError(f"public key algorithm must be one of {ALGORITHMS}")
        if find_passkey(session, credential.credential_id):
            raise ValueError("credential id is already registered")
    passkey = Passkey(
        user_id=user.id,
        credential_id=credential.credential_id,
        credential_data=bytes(credential),
        signature_count=authenticator_data.counter,
        provider_name=PROVIDER_NAMES_BY_AAGUID.get(str(credential.aaguid)),
    )
    session.add(passkey)


def begin_authentication(resources: Resources) -> PasskeyOptions:
    relying_party = create_relying_party(resources.settings)
    options, state = relying_party.authenticate_begin(user_verification=UserVerificationRequirement.REQUIRED)
    store_challenge(resources, SIGN_IN_SCOPE, state)
    return PasskeyOptions(public_key=dict(options.public_key))


def complete_authentication(session: Session, resources: Resources, body: PasskeyAssertion) -> User:
    with translate_verification_errors():
        assertion = AuthenticationResponse.from_dict(body.model_dump())
        state = consume_challenge(resources, SIGN_IN_SCOPE, assertion.response.client_data.challenge)
        passkey = find_passkey(session, assertion.raw_id)
        if passkey is None or (user := lock_account(session, passkey.user_id)) is None:
            raise ValueError("credential id is not registered")
        credentials = [AttestedCredentialData(passkey.credential_data)]
        create_relying_party(resources.settings).authenticate_complete(state, credentials, assertion)
        signature_count = assertion.response.authenticator_data.counter
        # Synced passkeys always report 0. Any other counter that does not advance indicates a cloned key.
        if passkey.signature_count > 0 and signature_count <= passkey.signature_count:
            raise ValueError("signature counter did not advance")
    passkey.signature_count = signature_count
    passkey.last_used_at = get_current_time()
    return user
