"""A software WebAuthn authenticator with one ES256 passkey, together with its client."""

import os

from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from fido2.cose import ES256
from fido2.utils import sha256, websafe_encode
from fido2.webauthn import AttestationObject, AttestedCredentialData, AuthenticatorData, CollectedClientData

FLAG = AuthenticatorData.FLAG


class SoftwareAuthenticator:
    def __init__(self, origin="https://localhost", aaguid=bytes(16)):
        self.origin = origin
        self.aaguid = aaguid
        self.flags = FLAG.UP | FLAG.UV
        self.signature_count = 0
        self.credential_id = os.urandom(16)
        self.key = ec.generate_private_key(ec.SECP256R1())

    def create_credential(self, options):
        public_key = ES256.from_cryptography_key(self.key.public_key())
        credential = AttestedCredentialData.create(self.aaguid, self.credential_id, public_key)
        rp_id_hash = sha256(options["rp"]["id"].encode())
        data = AuthenticatorData.create(rp_id_hash, self.flags | FLAG.AT, self.signature_count, credential)
        client_data = CollectedClientData.create("webauthn.create", options["challenge"], self.origin)
        return self._encode(clientDataJSON=client_data, attestationObject=AttestationObject.create("none", data, {}))

    def create_assertion(self, options):
        data = AuthenticatorData.create(sha256(options["rpId"].encode()), self.flags, self.signature_count)
        client_data = CollectedClientData.create("webauthn.get", options["challenge"], self.origin)
        signature = self.key.sign(data + client_data.hash, ec.ECDSA(SHA256()))
        return self._encode(clientDataJSON=client_data, authenticatorData=data, signature=signature)

    def _encode(self, **response):
        credential_id = websafe_encode(self.credential_id)
        encoded_response = {name: websafe_encode(value) for name, value in response.items()}
        return {"id": credential_id, "rawId": credential_id, "type": "public-key", "response": encoded_response}


def get_registration_options(account):
    return account.post("/auth/passkey/register/options").raise_for_status().json()["publicKey"]


def register_passkey(account, authenticator):
    credential = authenticator.create_credential(get_registration_options(account))
    return account.post("/auth/passkey/register", json=credential)
