"""The dev worker with a short timeout. An empty `hanging.pid` makes the next extraction hang."""

import os
import signal

from dev.worker import app, settings
from sundue.extraction import pipeline

extract_syllabus = pipeline.extract_syllabus


def extract_or_hang(files, **options):
    pid_path = settings.data_directory / "hanging.pid"
    if pid_path.exists() and not pid_path.read_text():
        pid_path.write_text(str(os.getpid()))
        signal.pause()
    return extract_syllabus(files, **options)


pipeline.extract_syllabus = extract_or_hang
app.conf.task_annotations = {"imports.extract": {"soft_time_limit": 5}}
