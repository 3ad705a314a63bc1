"""Stores and deletes an import's files. No transaction is open during a storage call."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy import delete, exists, select

from sundue.clock import get_current_time
from sundue.errors import ServiceUnavailableError
from sundue.imports.limits import UPLOAD_GRACE_PERIOD
from sundue.imports.models import ImportUpload, SyllabusImport
from sundue.integrations.file_storage import build_user_prefix
from sundue.services import Services
from sundue.users.service import lock_user


def store_files(
    services: Services, *, user_id: UUID, import_id: UUID, contents: list[bytes]
) -> list[str]:
    """Write `contents` and return their keys, in order."""
    with services.database.begin() as session:
        lock_user(session, user_id)
        session.add(ImportUpload(import_id=import_id, user_id=user_id))
    keys = [f"{_build_prefix(user_id, import_id)}{index}" for index in range(len(contents))]
    for key, content in zip(keys, contents, strict=True):
        services.file_storage.write_file(key, content)
    return keys


def delete_files(services: Services, *, user_id: UUID, import_id: UUID) -> None:
    """Delete the import's files now, or in a later sweep if a service is unavailable."""
    with suppress(ServiceUnavailableError):
        services.file_storage.delete_prefix(_build_prefix(user_id, import_id))
        with services.database.begin() as session:
            session.execute(delete(ImportUpload).where(ImportUpload.import_id == import_id))


def delete_orphaned_files(services: Services) -> None:
    """Delete the files of interrupted uploads and of imports that are saved or deleted."""
    has_pending_import = exists().where(
        SyllabusImport.id == ImportUpload.import_id, ~SyllabusImport.is_saved
    )
    is_past_grace_period = ImportUpload.created_at < get_current_time() - UPLOAD_GRACE_PERIOD
    with services.database.begin() as session:
        statement = select(ImportUpload).where(is_past_grace_period, ~has_pending_import)
        uploads = session.scalars(statement).all()
    for upload in uploads:
        delete_files(services, user_id=upload.user_id, import_id=upload.import_id)


def _build_prefix(user_id: UUID, import_id: UUID) -> str:
    return f"{build_user_prefix(user_id)}imports/{import_id}/"
