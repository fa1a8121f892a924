use std::net::{IpAddr, SocketAddr};

use actix_web::HttpRequest;
use actix_web::http::header;
use anyhow::anyhow;
use ipnet::IpNet;

use crate::error::ApiError;

/// Returns the nearest hop that is not a trusted proxy. `X-Forwarded-For` is read from the right,
/// because a client controls every entry to the left of the one that the proxy appended.
pub fn get_client_ip(request: &HttpRequest, trusted_proxies: &[IpNet]) -> Result<IpAddr, ApiError> {
    let peer = request
        .peer_addr()
        .ok_or_else(|| ApiError::internal(anyhow!("the connection has no peer address")))?;
    let mut forwarded_hops = request
        .headers()
        .get_all(header::X_FORWARDED_FOR)
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .rev();

    let mut client_ip = peer.ip().to_canonical();
    while trusted_proxies
        .iter()
        .any(|proxy| proxy.contains(&client_ip))
    {
        match forwarded_hops.next().and_then(parse_hop) {
            Some(hop) => client_ip = hop.to_canonical(),
            None => break,
        }
    }
    Ok(client_ip)
}

/// Some load balancers append the client's port.
fn parse_hop(entry: &[u8]) -> Option<IpAddr> {
    let text = str::from_utf8(entry).ok()?.trim();
    let with_port = || text.parse::<SocketAddr>().map(|address| address.ip());
    text.parse().or_else(|_| with_port()).ok()
}
