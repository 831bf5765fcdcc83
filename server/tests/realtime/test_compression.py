from werkzeug import Client, Request, Response

from staffroom.realtime.compression import disable_socket_compression


@Request.application
def echo_header_names(request):
    return Response(" ".join(request.headers.keys()))


def test_application_gets_no_compression_offer():
    client = Client(disable_socket_compression(echo_header_names))

    response = client.get(
        headers={"Upgrade": "websocket", "Sec-WebSocket-Extensions": "permessage-deflate"}
    )

    assert response.text == "Host Upgrade"
