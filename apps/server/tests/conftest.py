import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck, settings

from dev.databases import create_temporary_database, migrate_database
from dev.file_storage import DirectoryFileStorage
from dev.tutor.scripted_tutor import ScriptedTutor
from sundue.app import create_app
from sundue.auth.provider_service import APP_REDIRECT_URI
from sundue.database import Database
from sundue.models import metadata
from sundue.services import Services, set_worker_services
from tests.builders import create_course, create_signed_in_client, create_user

pytest_plugins = ["tests.auth.fixtures"]

TOKEN_SECRET = "test-token-secret-of-at-least-32-bytes"

settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("seeded")


class RecordingTaskQueue:
    def __init__(self):
        self.pending_tasks = []

    def enqueue(self, task, *arguments):
        self.pending_tasks.append((task, arguments))


class RecordingMailer:
    def __init__(self):
        self.sent_emails = []

    def send_email(self, email):
        self.sent_emails.append(email)


@pytest.fixture(scope="session")
def database_url():
    """A migrated database that belongs to this pytest process alone."""
    with create_temporary_database("sundue_test") as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def shared_database(database_url):
    database = Database(database_url)
    yield database
    database.engine.dispose()


@pytest.fixture
def database(shared_database):
    yield shared_database
    with shared_database.begin() as session:
        for table in reversed(metadata.sorted_tables):
            session.execute(table.delete())


@pytest.fixture
def task_queue():
    return RecordingTaskQueue()


@pytest.fixture
def file_storage(tmp_path):
    return DirectoryFileStorage(tmp_path / "files")


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def identity_providers():
    return {}


@pytest.fixture
def chat_model(database):
    return ScriptedTutor(database, chunk_interval_seconds=0)


@pytest.fixture
def services(chat_model, database, file_storage, task_queue, identity_providers, mailer):
    return Services(
        chat_model=chat_model,
        database=database,
        file_storage=file_storage,
        identity_providers=identity_providers,
        mailer=mailer,
        task_queue=task_queue,
        app_redirect_pattern=APP_REDIRECT_URI,
        token_secret=TOKEN_SECRET,
    )


@pytest.fixture
def run_pending_tasks(services, task_queue):
    """Runs the enqueued tasks in this process, including those that they enqueue."""
    set_worker_services(services)

    def run_tasks():
        while task_queue.pending_tasks:
            task, arguments = task_queue.pending_tasks.pop(0)
            task(*arguments)

    return run_tasks


@pytest.fixture
def app(services):
    return create_app(services)


@pytest.fixture
def anonymous_client(app):
    return TestClient(app)


@pytest.fixture
def user(database):
    return create_user(database)


@pytest.fixture
def client(app, user):
    return create_signed_in_client(app, user)


@pytest.fixture
def other_user(database):
    return create_user(database)


@pytest.fixture
def other_client(app, other_user):
    return create_signed_in_client(app, other_user)


@pytest.fixture
def course(client):
    return create_course(client)
