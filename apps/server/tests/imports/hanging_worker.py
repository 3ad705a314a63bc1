"""The dev worker with a short timeout and an extractor that hangs on HANGING_PDF."""

import os
import signal

from dev.worker import app, settings
from sundue.extraction import pipeline
from tests.imports.builders import HANGING_PDF

extract_syllabus = pipeline.extract_syllabus


def extract_or_hang(files, **options):
    if files == [HANGING_PDF]:
        (settings.data_directory / "hanging.pid").write_text(str(os.getpid()))
        signal.pause()
    return extract_syllabus(files, **options)


pipeline.extract_syllabus = extract_or_hang
app.conf.task_annotations = {"imports.extract": {"soft_time_limit": 5}}
