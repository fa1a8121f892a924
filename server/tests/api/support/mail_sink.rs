use std::io;
use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex};

use mail_parser::{Message, MessageParser};
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

/// An SMTP server on loopback, without TLS, that keeps what it receives.
#[derive(Clone)]
pub struct MailSink {
    pub url: String,
    is_rejecting: Arc<AtomicBool>,
    mails: Arc<Mutex<Vec<Mail>>>,
}

#[derive(Clone, Default)]
pub struct Mail {
    recipient: String,
    data: String,
}

impl Mail {
    pub fn parse(&self) -> Message<'_> {
        MessageParser::default().parse(&self.data).unwrap()
    }
}

impl MailSink {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let sink = Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            is_rejecting: Arc::default(),
            mails: Arc::default(),
        };
        let server = sink.clone();
        tokio::spawn(async move {
            while let Ok((socket, _)) = listener.accept().await {
                tokio::spawn(server.clone().serve_connection(socket));
            }
        });
        sink
    }

    pub fn set_rejecting(&self, is_rejecting: bool) {
        self.is_rejecting.store(is_rejecting, Ordering::SeqCst);
    }

    pub fn find_last_mail(&self, recipient: &str) -> Option<Mail> {
        let mails = self.mails.lock().unwrap();
        mails
            .iter()
            .rfind(|mail| mail.recipient == recipient)
            .cloned()
    }

    pub fn get_last_code(&self, recipient: &str) -> String {
        let mail = self
            .find_last_mail(recipient)
            .expect("no mail to recipient");
        let text = mail.parse().body_text(0).unwrap().into_owned();
        let mut digit_runs = text.split(|c: char| !c.is_ascii_digit());
        digit_runs.find(|run| run.len() == 6).unwrap().to_owned()
    }

    async fn serve_connection(self, socket: TcpStream) -> io::Result<()> {
        let (reader, mut writer) = socket.into_split();
        let mut lines = BufReader::new(reader).lines();
        let mut mail = Mail::default();
        writer.write_all(b"220 ready\r\n").await?;

        while let Some(command) = lines.next_line().await? {
            let mut reply = "250 OK\r\n".to_owned();
            if let Some(path) = command.strip_prefix("RCPT TO:") {
                mail.recipient = path.trim_matches(['<', '>']).to_owned();
                if self.is_rejecting.load(Ordering::SeqCst) {
                    reply = format!("451 cannot deliver to {path}\r\n");
                }
            } else if command == "DATA" {
                writer.write_all(b"354 continue\r\n").await?;
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    mail.data += line.strip_prefix('.').unwrap_or(&line);
                    mail.data += "\r\n";
                }
                self.mails.lock().unwrap().push(std::mem::take(&mut mail));
            }
            writer.write_all(reply.as_bytes()).await?;
        }
        Ok(())
    }
}
