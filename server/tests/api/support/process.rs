use std::process::{ExitStatus, Stdio};

use serde_json::Value;
use tokio::{
    io::{AsyncBufReadExt, AsyncReadExt, BufReader},
    process::{Child, Command},
    task::JoinHandle,
};

use super::{
    ApiClient, TestEnvironment,
    settings::{Overrides, build_settings},
    wait_for,
};

/// Prepares the release binary, configured only through environment variables.
pub fn build_command(environment: &TestEnvironment, overrides: Overrides) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_smaran-server"));
    command
        .env_clear()
        .envs(build_settings(environment, overrides))
        .kill_on_drop(true);
    command
}

/// A server instance in its own process.
pub struct ServerProcess {
    pub client: ApiClient,
    child: Child,
    log_reader: JoinHandle<String>,
}

pub struct ProcessOutput {
    pub status: ExitStatus,
    pub log: String,
}

impl ServerProcess {
    pub async fn start(environment: &TestEnvironment) -> Self {
        let mut command = build_command(environment, &[]);
        let mut child = command.arg("serve").stdout(Stdio::piped()).spawn().unwrap();
        let mut lines = BufReader::new(child.stdout.take().unwrap()).lines();
        let address = loop {
            let line = wait_for(lines.next_line()).await.unwrap().unwrap();
            let entry: Value = serde_json::from_str(&line).unwrap();
            if let Some(address) = entry["fields"]["address"].as_str() {
                break address.parse().unwrap();
            }
        };
        let log_reader = tokio::spawn(async move {
            let mut log = String::new();
            lines.into_inner().read_to_string(&mut log).await.unwrap();
            log
        });
        Self {
            client: ApiClient::new(address),
            child,
            log_reader,
        }
    }

    pub async fn send_sigkill(&mut self) {
        self.child.kill().await.unwrap();
    }

    pub async fn send_sigterm(&self) {
        let script = format!("kill -TERM {}", self.child.id().unwrap());
        let status = Command::new("sh").args(["-c", &script]).status().await;
        assert!(status.unwrap().success());
    }

    pub async fn wait_for_exit(mut self) -> ProcessOutput {
        ProcessOutput {
            status: wait_for(self.child.wait()).await.unwrap(),
            log: self.log_reader.await.unwrap(),
        }
    }
}
