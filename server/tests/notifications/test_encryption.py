import secrets

from cryptography.hazmat.primitives.asymmetric import ec

from staffroom.notifications.encryption import decode_base64url, encrypt_plaintext

# The example of RFC 8291, section 5.
PLAINTEXT = "When I grow up, I want to be a watermelon"
RECEIVER_PUBLIC_KEY = decode_base64url(
    "BCVxsr7N_eNgVRqvHtD0zTZsEc6-VV-JvLexhqUzORcxaOzi6-AYWXvTBHm4bjyPjs7Vd8pZGH6SRpkNtoIAiw4"
)
AUTH_SECRET = decode_base64url("BTBZMqHH6r4Tts7J_aSIgg")
SENDER_PRIVATE_KEY = decode_base64url("yfWPiYE-n46HLnH0KqZOF1fJJU3MYrct3AELtAQ-oRw")
SALT = decode_base64url("DGv6ra1nlYgDCS1FRnbzlw")


def encrypt_example():
    return encrypt_plaintext(PLAINTEXT, public_key=RECEIVER_PUBLIC_KEY, auth_secret=AUTH_SECRET)


def test_ciphertext_matches_the_rfc_example(monkeypatch):
    sender_key = ec.derive_private_key(int.from_bytes(SENDER_PRIVATE_KEY), ec.SECP256R1())
    monkeypatch.setattr(ec, "generate_private_key", lambda curve: sender_key)
    monkeypatch.setattr(secrets, "token_bytes", lambda byte_count: SALT)

    assert encrypt_example() == (
        "DGv6ra1nlYgDCS1FRnbzlwAAEABBBP4z9KsN6nGRTbVYI_c7VJSPQTBtkgcy27ml"
        "mlMoZIIgDll6e3vCYLocInmYWAmS6TlzAC8wEqKK6PBru3jl7A_yl95bQpu6cVPT"
        "pK4Mqgkf1CXztLVBSt2Ks3oZwbuwXPXLWyouBWLVWGNWQexSgSxsj_Qulcy4a-fN"
    )


def test_each_message_has_its_own_salt_and_sender_key():
    first, second = decode_base64url(encrypt_example()), decode_base64url(encrypt_example())

    assert first[:16] != second[:16]
    assert first[21:86] != second[21:86]
