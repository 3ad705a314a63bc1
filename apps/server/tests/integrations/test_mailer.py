import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from dev.live_api import LOOPBACK_HOST, find_free_port
from sundue.integrations.mailer import Email, MailDeliveryError, SmtpMailer, SmtpSecurity
from tests.local_servers import run_smtp_server

EMAIL = Email("robin@example.edu", subject="Your code", body="Grüße\n123456")
TLS_MODES = [SmtpSecurity.STARTTLS, SmtpSecurity.TLS]


def create_mailer(port, security=SmtpSecurity.NONE, **credentials):
    return SmtpMailer(
        host=LOOPBACK_HOST,
        port=port,
        security=security,
        sender_address="no-reply@example.com",
        **credentials,
    )


def run_tls_smtp_server(security, certificate):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(context)
    if security is SmtpSecurity.STARTTLS:
        return run_smtp_server(tls_context=context, require_starttls=True)
    return run_smtp_server(ssl_context=context)


@pytest.fixture
def trusted_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield authority


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


def test_email_reaches_the_smtp_server(smtp_server):
    create_mailer(smtp_server.port).send_email(EMAIL)

    [message] = smtp_server.messages
    assert message["From"] == "Sundue <no-reply@example.com>"
    assert message["To"] == EMAIL.recipient
    assert message["Subject"] == EMAIL.subject
    assert message.get_body().get_content() == EMAIL.body


def test_credentials_are_sent_to_the_server():
    logins = []

    def record_login(_server, _session, _envelope, _mechanism, login):
        logins.append(tuple(login))
        return AuthResult(success=True)

    with run_smtp_server(authenticator=record_login, auth_require_tls=False) as server:
        create_mailer(server.port, username="sundue", password="secret").send_email(EMAIL)

    assert logins == [(b"sundue", b"secret")]


@pytest.mark.parametrize("security", TLS_MODES)
def test_email_is_delivered_over_tls(trusted_authority, security):
    with run_tls_smtp_server(security, trusted_authority.issue_cert(LOOPBACK_HOST)) as server:
        create_mailer(server.port, security).send_email(EMAIL)

    assert [message["To"] for message in server.messages] == [EMAIL.recipient]


@pytest.mark.parametrize("security", TLS_MODES)
def test_certificate_of_an_untrusted_authority_is_refused(security):
    certificate = trustme.CA().issue_cert(LOOPBACK_HOST)

    with run_tls_smtp_server(security, certificate) as server, pytest.raises(MailDeliveryError):
        create_mailer(server.port, security).send_email(EMAIL)


@pytest.mark.parametrize("security", TLS_MODES)
def test_certificate_for_another_host_is_refused(trusted_authority, security):
    certificate = trusted_authority.issue_cert("smtp.example.com")

    with run_tls_smtp_server(security, certificate) as server, pytest.raises(MailDeliveryError):
        create_mailer(server.port, security).send_email(EMAIL)


@pytest.mark.parametrize("security", TLS_MODES)
def test_server_without_tls_is_refused(smtp_server, security):
    with pytest.raises(MailDeliveryError):
        create_mailer(smtp_server.port, security).send_email(EMAIL)


def test_rejection_raises_mail_delivery_error(smtp_server):
    smtp_server.reply = "451 Try again later"

    with pytest.raises(MailDeliveryError):
        create_mailer(smtp_server.port).send_email(EMAIL)


def test_closed_port_raises_mail_delivery_error():
    with pytest.raises(MailDeliveryError):
        create_mailer(find_free_port()).send_email(EMAIL)
