import logging

import pytest


@pytest.mark.usefixtures("app")
def test_the_access_log_omits_the_query_string(caplog):
    with caplog.at_level(logging.INFO, "uvicorn.access"):
        logging.getLogger("uvicorn.access").info(
            '%s - "%s %s HTTP/%s" %d', "client", "GET", "/entries?headword=secret", "1.1", 200
        )

    assert caplog.messages == ['client - "GET /entries HTTP/1.1" 200']
