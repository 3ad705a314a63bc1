import socket

import httpx2

from dev.__main__ import warn_if_tesseract_is_missing
from dev.databases import create_temporary_database, drop_database
from dev.live_api import build_environment, find_free_port, is_api_healthy, wait_until
from dev.logins import DEV_PASSWORD, STUDENT_EMAIL
from dev.processes import run_module


def run_dev_server(database_url, data_directory, port):
    environment = build_environment(database_url, data_directory)
    return run_module(["dev"], environment | {"API_PORT": str(port), "API_RELOAD": "false"})


def test_unreachable_postgresql_fails_with_one_line(tmp_path, capfd):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/sundue"

    with run_dev_server(database_url, tmp_path, find_free_port()) as process:
        exit_status = process.wait()

    [line] = capfd.readouterr().err.splitlines()
    assert exit_status == 1
    assert line.startswith(f"PostgreSQL is not available at {database_url}")


def test_occupied_port_fails_with_one_line(database_url, tmp_path, capfd):
    with (
        socket.create_server(("127.0.0.1", 0)) as server,
        run_dev_server(database_url, tmp_path, server.getsockname()[1]) as process,
    ):
        process.wait()

    [line] = capfd.readouterr().err.splitlines()
    assert line.endswith("Free that port or set API_PORT.")


def test_missing_tesseract_warns_with_one_line(tmp_path, monkeypatch, capsys):
    monkeypatch.setenv("PATH", str(tmp_path))

    warn_if_tesseract_is_missing()

    [line] = capsys.readouterr().err.splitlines()
    assert line.startswith("Warning: Tesseract is not on PATH")


def test_server_runs_on_a_new_seeded_database_until_sigterm(tmp_path):
    port = find_free_port()
    base_url = f"http://127.0.0.1:{port}"
    credentials = {"email": STUDENT_EMAIL, "password": DEV_PASSWORD}

    with create_temporary_database("sundue_test") as database_url:
        drop_database(database_url)
        with run_dev_server(database_url, tmp_path, port) as process:
            wait_until(lambda: is_api_healthy(base_url))
            response = httpx2.post(
                f"{base_url}/auth/sign-in", json=credentials, trust_env=False, timeout=30
            )
            process.terminate()
            exit_status = process.wait()

    assert (response.status_code, exit_status, is_api_healthy(base_url)) == (200, 0, False)
