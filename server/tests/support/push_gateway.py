from threading import Event, Thread

from pydantic_core import to_json
from werkzeug import Request, Response
from werkzeug.serving import make_server


class FakePushGateway:
    """A loopback HTTP server that records requests and answers in gorush's format."""

    def __init__(self):
        self.requests = []
        self.errors_by_token = {}
        self.response_override = None
        self.is_responsive = Event()
        self.is_responsive.set()
        application = Request.application(self.handle_request)
        self.server = make_server("127.0.0.1", 0, application, threaded=True)
        self.url = f"http://127.0.0.1:{self.server.port}"
        self.thread = Thread(target=self.server.serve_forever, kwargs={"poll_interval": 0.01})
        self.thread.start()

    def stop_server(self):
        self.is_responsive.set()
        self.server.shutdown()
        self.thread.join()

    def get_notifications(self):
        return [item for request in self.requests for item in request.json["notifications"]]

    def handle_request(self, request):
        notifications = request.json["notifications"]
        self.requests.append(request)
        self.is_responsive.wait()
        logs = [
            {"notif_id": item["notif_id"], "type": "failed-push", "token": "****", "error": error}
            for item in notifications
            if (error := self.errors_by_token.get(item["tokens"][0]))
        ]
        body = to_json({"success": "ok", "counts": len(notifications), "logs": logs})
        return self.response_override or Response(body, mimetype="application/json")
