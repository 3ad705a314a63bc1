"""A loopback server that speaks OpenAI's streaming chat-completions protocol."""

import json
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

DEFAULT_REPLY_CHUNKS = ["Subtract 3 ", "from both sides. ", "What is left?"]
DEFAULT_REPLY = "".join(DEFAULT_REPLY_CHUNKS)
FINISH_EVENTS = [{"choices": [{"index": 0, "delta": {}, "finish_reason": "stop"}]}, "[DONE]"]
STALL = object()
"""An event that blocks the response until `resume()` is called or the server stops."""


def build_chunk(content):
    return {"choices": [{"index": 0, "delta": {"content": content}, "finish_reason": None}]}


@dataclass
class RecordedRequest:
    path: str
    authorization: str
    body: dict


@dataclass
class ScriptedResponse:
    status_code: int = 200
    events: list = field(default_factory=list)
    headers: dict = field(default_factory=dict)


class ChatCompletionsServer(ThreadingHTTPServer):
    """Answers with the enqueued responses in order, then always with DEFAULT_REPLY."""

    request_queue_size = 256

    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.requests = []
        self.responses = []
        self.resumed = Event()

    def enqueue_reply(self, *chunks):
        self.enqueue_events(*map(build_chunk, chunks), *FINISH_EVENTS)

    def enqueue_events(self, *events):
        self.responses.append(ScriptedResponse(events=list(events)))

    def resume(self):
        self.resumed.set()

    def pop_response(self):
        if self.responses:
            return self.responses.pop(0)
        return ScriptedResponse(events=[*map(build_chunk, DEFAULT_REPLY_CHUNKS), *FINISH_EVENTS])


class RequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append(RecordedRequest(self.path, self.headers["Authorization"], body))
        response = self.server.pop_response()
        self.send_response(response.status_code)
        self.send_header("Content-Type", "text/event-stream")
        for name, value in response.headers.items():
            self.send_header(name, value)
        self.end_headers()
        with suppress(ConnectionError):
            for event in response.events:
                self.write_event(event)

    def write_event(self, event):
        if event is STALL:
            self.server.resumed.wait()
            return
        data = event if isinstance(event, str) else json.dumps(event)
        self.wfile.write(f"data: {data}\n\n".encode())

    def log_message(self, *_arguments):
        pass


@contextmanager
def run_chat_completions_server():
    with ChatCompletionsServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        try:
            yield server
        finally:
            server.resume()
            server.shutdown()
