use std::time::Duration;

/// Ends a hung test. It is far above any expected duration, so it asserts none.
const TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

pub async fn with_timeout<T>(description: &str, future: impl Future<Output = T>) -> T {
    let result = tokio::time::timeout(TIMEOUT, future).await;
    result.unwrap_or_else(|_| panic!("timed out waiting for {description}"))
}

pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let mut interval = tokio::time::interval(POLL_INTERVAL);
    with_timeout(description, async {
        while !condition().await {
            interval.tick().await;
        }
    })
    .await;
}
