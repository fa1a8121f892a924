use std::net::SocketAddr;

use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};

use super::event_stream::EventStream;
use super::mail_sink::MailSink;
use super::wait::with_timeout;

#[derive(Clone)]
pub struct ApiClient {
    pub address: SocketAddr,
    pub token: String,
    headers: HeaderMap,
    http: reqwest::Client,
}

#[derive(Debug)]
pub struct ApiResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub text: String,
    /// `Null` unless the body is JSON.
    pub json: Value,
}

impl ApiResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = with_timeout("a response", request.send()).await.unwrap();
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        let text = response.text().await.unwrap();
        Self {
            status,
            headers,
            json: serde_json::from_str(&text).unwrap_or_default(),
            text,
        }
    }

    #[track_caller]
    pub fn assert_status(self, expected: u16) -> Self {
        assert_eq!(self.status, expected, "{}", self.text);
        self
    }

    #[track_caller]
    pub fn assert_error(self, expected_status: u16, expected_code: &str) -> Self {
        assert_eq!(self.json["code"], expected_code, "{}", self.text);
        self.assert_status(expected_status)
    }

    #[track_caller]
    pub fn assert_invalid_field(self, expected_path: &str) -> Self {
        let response = self.assert_error(422, "invalid_field");
        let message = response.json["message"].as_str().unwrap();
        assert_eq!(message.split(": ").next(), Some(expected_path), "{message}");
        response
    }

    pub fn get_changes(&self) -> &[Value] {
        self.json["changes"].as_array().expect("changes is missing")
    }

    pub fn get_titles(&self) -> Vec<&str> {
        let titles = self
            .get_changes()
            .iter()
            .map(|change| &change["song"]["title"]);
        titles.map(|title| title.as_str().unwrap()).collect()
    }
}

impl ApiClient {
    pub fn new(address: SocketAddr) -> Self {
        Self {
            address,
            token: String::new(),
            headers: HeaderMap::new(),
            http: reqwest::Client::builder().no_proxy().build().unwrap(),
        }
    }

    pub fn with_token(&self, token: &str) -> Self {
        let mut client = self.with_header("authorization", &format!("Bearer {token}"));
        client.token = token.to_owned();
        client
    }

    pub fn with_header(&self, name: &'static str, value: &str) -> Self {
        let mut client = self.clone();
        client.headers.insert(name, value.parse().unwrap());
        client
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let url = format!("http://{}{path}", self.address);
        self.http.request(method, url).headers(self.headers.clone())
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::DELETE, path)).await
    }

    pub async fn send_json(&self, method: Method, path: &str, body: impl ToString) -> ApiResponse {
        let request = self.build_request(method, path);
        let request = request.header("content-type", "application/json");
        ApiResponse::receive(request.body(body.to_string())).await
    }

    pub async fn request_code(&self, email: &str) -> ApiResponse {
        self.send_json(Method::POST, "/auth/request", json!({ "email": email }))
            .await
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> ApiResponse {
        let body = json!({ "email": email, "code": code });
        self.send_json(Method::POST, "/auth/verify", body).await
    }

    /// Signs in with the emailed code, and returns a client with the new session's token.
    pub async fn sign_in(&self, email: &str, mail_sink: &MailSink) -> Self {
        self.request_code(email).await.assert_status(204);
        let code = mail_sink.get_last_code(email);
        let response = self.verify_code(email, &code).await.assert_status(200);
        self.with_token(response.json["token"].as_str().unwrap())
    }

    /// Sends a `{ song, version }` body to its song's path.
    pub async fn try_push(&self, body: &Value) -> ApiResponse {
        let path = format!("/songs/{}", body["song"]["id"].as_str().unwrap());
        self.send_json(Method::PUT, &path, body).await
    }

    pub async fn push(&self, body: &Value) -> ApiResponse {
        self.try_push(body).await.assert_status(200)
    }

    pub async fn pull(&self, since: i64) -> ApiResponse {
        self.get(&format!("/songs?since={since}"))
            .await
            .assert_status(200)
    }

    pub async fn open_events(&self) -> EventStream {
        let request = self.build_request(Method::GET, "/events");
        EventStream::new(request.send().await.unwrap())
    }
}
