//! Motivating notes from the operator's own chat-completions server.

use std::time::Duration;

use anyhow::{Context, ensure};
use serde::Deserialize;
use serde_json::json;
use url::Url;

use crate::{
    config::Config,
    records::SuggestionKind,
    services::http::{append_path, build_http_client},
};

/// Below the 5 seconds after which the app shows its rule-based text.
const COMPLETION_TIMEOUT: Duration = Duration::from_secs(4);
const MAX_NOTE_LENGTH: usize = 200;
const SYSTEM_PROMPT: &str = "You encourage a student who is preparing for NEET. Reply with one \
    kind sentence of at most 20 words, in plain English, about the suggested task. State no \
    facts about the topic or the exam. Use no emoji, quotation marks or formatting.";

pub struct RephraseClient {
    http_client: reqwest::Client,
    completions_url: Url,
    model: String,
}

#[derive(Deserialize)]
struct Completion {
    choices: Vec<Choice>,
}

#[derive(Deserialize)]
struct Choice {
    finish_reason: String,
    message: ChatMessage,
}

#[derive(Deserialize)]
struct ChatMessage {
    content: String,
}

impl RephraseClient {
    pub fn from_config(config: &Config) -> anyhow::Result<Option<Self>> {
        let Some(base_url) = &config.ai_base_url else {
            return Ok(None);
        };
        Ok(Some(Self {
            http_client: build_http_client()?,
            completions_url: append_path(base_url, &["v1", "chat", "completions"])
                .context("AI_BASE_URL is invalid")?,
            model: config.ai_model.clone(),
        }))
    }

    pub async fn generate_note(
        &self,
        kind: SuggestionKind,
        topic_title: &str,
        chapter_title: &str,
    ) -> anyhow::Result<String> {
        let task = describe_task(kind);
        let prompt = format!("Task: {task}\nTopic: {topic_title}\nChapter: {chapter_title}");
        let body = json!({
            "model": self.model,
            "messages": [
                { "role": "system", "content": SYSTEM_PROMPT },
                { "role": "user", "content": prompt },
            ],
            "max_tokens": 80,
            "stream": false,
            "reasoning_effort": "none",
        });
        let request = self.http_client.post(self.completions_url.clone());
        let response = request
            .timeout(COMPLETION_TIMEOUT)
            .json(&body)
            .send()
            .await?;
        extract_note(&response.error_for_status()?.json().await?)
    }
}

fn describe_task(kind: SuggestionKind) -> &'static str {
    match kind {
        SuggestionKind::OverdueRevision => "revise a topic whose revision is overdue",
        SuggestionKind::WeakestSubject => "start a topic in the subject that needs the most work",
        SuggestionKind::NextTopic => "study the next topic of the current chapter",
    }
}

fn extract_note(completion: &Completion) -> anyhow::Result<String> {
    let choice = completion.choices.first().context("choices is empty")?;
    ensure!(
        choice.finish_reason == "stop",
        "finish_reason must be \"stop\", got {:?}",
        choice.finish_reason
    );
    let note = choice.message.content.trim();
    let length = note.chars().count();
    ensure!(
        (1..=MAX_NOTE_LENGTH).contains(&length),
        "content must have between 1 and {MAX_NOTE_LENGTH} characters, got {length}"
    );
    Ok(note.to_owned())
}
