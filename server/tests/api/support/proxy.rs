use std::io;

use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;
use url::Url;

#[derive(Clone, Copy, PartialEq)]
pub enum ProxyMode {
    Forward,
    /// Closes open and new connections, like a stopped server.
    Close,
    /// Keeps open and new connections and never forwards on them again, like a network partition.
    Stall,
}

/// A TCP proxy on loopback, through which a test cuts one server off from PostgreSQL.
pub struct DatabaseProxy {
    pub url: Url,
    mode: watch::Sender<ProxyMode>,
}

impl DatabaseProxy {
    pub async fn start(database_url: &Url) -> Self {
        let upstream = database_url.socket_addrs(|| Some(5432)).unwrap();
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mut url = database_url.clone();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port()))
            .unwrap();

        let (mode, mode_receiver) = watch::channel(ProxyMode::Forward);
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                let server = TcpStream::connect(upstream.as_slice()).await.unwrap();
                tokio::spawn(relay_connection(client, server, mode_receiver.clone()));
            }
        });
        Self { url, mode }
    }

    pub fn set_mode(&self, mode: ProxyMode) {
        self.mode.send_replace(mode);
    }
}

async fn relay_connection(
    mut client: TcpStream,
    mut server: TcpStream,
    mut mode: watch::Receiver<ProxyMode>,
) -> io::Result<()> {
    client.set_nodelay(true)?;
    server.set_nodelay(true)?;
    let should_stall = tokio::select! {
        biased;
        result = mode.wait_for(|mode| *mode != ProxyMode::Forward) => {
            result.is_ok_and(|mode| *mode == ProxyMode::Stall)
        }
        _ = tokio::io::copy_bidirectional(&mut client, &mut server) => false,
    };
    if should_stall {
        std::future::pending::<()>().await;
    }
    Ok(())
}
