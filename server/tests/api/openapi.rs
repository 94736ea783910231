#[test]
fn committed_document_is_current() {
    let expected = smaran_server::router::render_openapi().unwrap();

    assert!(
        include_str!("../../openapi.json") == expected,
        "openapi.json is stale; in server/, run: cargo run -- write-openapi openapi.json"
    );
}
