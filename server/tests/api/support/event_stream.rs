use super::wait::with_timeout;

/// A client's side of `GET /events`.
pub struct EventStream {
    buffer: String,
    response: reqwest::Response,
}

impl EventStream {
    pub fn new(response: reqwest::Response) -> Self {
        assert_eq!(response.status(), 200);
        assert_eq!(response.headers()["content-type"], "text/event-stream");
        Self {
            buffer: String::new(),
            response,
        }
    }

    /// Returns the next event or comment, or `None` when the server ends the stream.
    pub async fn read_frame(&mut self) -> Option<String> {
        loop {
            if let Some((frame, rest)) = self.buffer.split_once("\n\n") {
                let frame = frame.to_owned();
                self.buffer = rest.to_owned();
                return Some(frame);
            }
            let chunk = with_timeout("a frame", self.response.chunk())
                .await
                .unwrap()?;
            self.buffer += str::from_utf8(&chunk).unwrap();
        }
    }

    /// Returns the next event's revision, or `None` when the server ends the stream.
    pub async fn read_revision(&mut self) -> Option<i64> {
        with_timeout("an event", async {
            loop {
                if let Some(data) = self.read_frame().await?.strip_prefix("data: ") {
                    return Some(data.parse().unwrap());
                }
            }
        })
        .await
    }

    /// Skips repeats of `known_revision`, which the protocol allows, and returns what follows.
    pub async fn read_revision_after(&mut self, known_revision: i64) -> Option<i64> {
        loop {
            match self.read_revision().await {
                Some(revision) if revision == known_revision => {}
                other => return other,
            }
        }
    }
}
