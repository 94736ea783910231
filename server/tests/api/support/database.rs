use sea_orm::{ConnectionTrait, Database, DatabaseConnection, DbBackend, Statement, TryGetable};
use url::Url;
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://postgres@localhost:5432/postgres";

/// A PostgreSQL schema that exists for one test.
pub struct TestDatabase {
    schema: String,
    /// For a server under test. Its connections have the schema as their `application_name`.
    pub url: Url,
    pub connection: DatabaseConnection,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let schema = format!("smaran_test_{}", Uuid::new_v4().simple());
        let mut url = get_base_url();
        url.query_pairs_mut()
            .append_pair("options[search_path]", &schema);
        let connection = Database::connect(name_connection(&url, &format!("{schema}_own")))
            .await
            .expect("cannot connect to PostgreSQL; start it or set DATABASE_URL");
        let database = Self {
            url: name_connection(&url, &schema),
            schema,
            connection,
        };
        database
            .execute_sql(&format!("CREATE SCHEMA {}", database.schema))
            .await;
        database
    }

    pub async fn execute_sql(&self, sql: &str) {
        self.connection.execute_unprepared(sql).await.unwrap();
    }

    pub async fn query_value<T: TryGetable>(&self, sql: &str) -> T {
        let statement = Statement::from_string(DbBackend::Postgres, sql);
        let row = self.connection.query_one_raw(statement).await.unwrap();
        row.unwrap().try_get_by_index(0).unwrap()
    }

    pub async fn count_rows(&self, table: &str) -> i64 {
        self.query_value(&format!("SELECT count(*) FROM {table}"))
            .await
    }

    /// Searches every column of every table, both as text and as the hex form of `bytea`.
    pub async fn contains_text(&self, text: &str) -> bool {
        let hex: String = text.bytes().map(|byte| format!("{byte:02x}")).collect();
        let sql =
            "SELECT array_agg(tablename::text) FROM pg_tables WHERE schemaname = current_schema()";
        let mut dump = String::new();
        for table in self.query_value::<Vec<String>>(sql).await {
            let sql = format!("SELECT concat(array_agg({table})) FROM {table}");
            dump += &self.query_value::<String>(&sql).await;
        }
        dump.contains(text) || dump.contains(&hex)
    }

    pub(super) async fn count_blocked_connections(&self) -> i64 {
        self.query_server_connections("count(*)", "wait_event_type = 'Lock'")
            .await
    }

    pub async fn terminate_listen_connections(&self) {
        self.query_server_connections("count(pg_terminate_backend(pid))", "query LIKE 'LISTEN%'")
            .await;
    }

    async fn query_server_connections(&self, aggregate: &str, condition: &str) -> i64 {
        self.query_value(&format!(
            "SELECT {aggregate} FROM pg_stat_activity
             WHERE application_name = '{}' AND {condition}",
            self.schema
        ))
        .await
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // The test's runtime is blocked here, so its connections cannot release their locks.
        let sql = format!(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
             WHERE starts_with(application_name, '{0}');
             DROP SCHEMA {0} CASCADE",
            self.schema
        );
        let cleanup = std::thread::spawn(move || {
            tokio::runtime::Runtime::new().unwrap().block_on(async {
                let connection = Database::connect(get_base_url()).await.unwrap();
                connection.execute_unprepared(&sql).await.unwrap();
            });
        });
        cleanup.join().unwrap();
    }
}

/// Uses the `postgres` database, because the one in `DATABASE_URL` may not exist yet.
fn get_base_url() -> Url {
    let url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_DATABASE_URL.to_owned());
    let mut url = Url::parse(&url).unwrap();
    url.set_path("postgres");
    url
}

fn name_connection(url: &Url, application_name: &str) -> Url {
    let mut url = url.clone();
    url.query_pairs_mut()
        .append_pair("application_name", application_name);
    url
}
