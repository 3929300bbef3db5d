import { RESPONDER, TEAMMATE } from '../testLogins.mjs';
import { addHistory } from './addHistory.mjs';

const OPEN_SAMPLES = [
  {
    title: 'Primary database is refusing new connections',
    description:
      'All 400 connection slots on ledger-pg-1 are taken, and 61 clients are queued in the pooler. 212 sessions are idle in a transaction.\n\nRunbook: https://runbooks.example.com/ledger-db/connections',
    severity: 'critical',
    service: 'ledger-db',
    source: 'Prometheus',
    labels: {
      alertname: 'PostgresConnectionsExhausted',
      cluster: 'prod-fra-2',
      instance: 'ledger-pg-1:9187',
      database: 'ledger',
      role: 'primary',
      pooler: 'pgbouncer',
      environment: 'production',
      team: 'storage',
      dashboard: 'https://grafana.example.com/d/ledger-pg',
    },
    ageMinutes: 3,
  },
  {
    title: 'Sign-in is failing for 18% of requests',
    description:
      'POST /sessions has returned 503 for 18% of requests since release 4.31.0 reached half of the fleet. The error budget for this month runs out in 50 minutes at this rate.\n\nRunbook: https://runbooks.example.com/auth-api/rollback',
    severity: 'critical',
    service: 'auth-api',
    source: 'Grafana',
    labels: {
      cluster: 'prod-fra-2',
      release: '4.31.0',
      route: 'POST /sessions',
      team: 'identity',
    },
    ageMinutes: 11,
    acknowledgement: { actor: TEAMMATE.userName, afterMinutes: 2 },
  },
  {
    title: 'Invoice worker restarted 7 times in 10 minutes',
    description:
      'Container render in invoice-worker-6f9c7d-x2lqp keeps exiting with code 137 at its 1 GiB memory limit. 1,240 invoices are waiting.\n\nRunbook: https://runbooks.example.com/billing/worker-restarts',
    severity: 'high',
    service: 'billing',
    source: 'Prometheus',
    labels: {
      namespace: 'billing',
      pod: 'invoice-worker-6f9c7d-x2lqp',
      container: 'render',
      reason: 'OOMKilled',
    },
    ageMinutes: 6,
  },
  {
    title: 'Webhook deliveries are 25 minutes behind',
    description:
      'Consumer group webhook-senders is 83,000 messages behind, and the lag grows by about 900 a minute. Partition 7 has not committed an offset since the last rebalance.',
    severity: 'high',
    service: 'webhooks',
    source: 'Prometheus',
    labels: {
      topic: 'outbound-events',
      consumer_group: 'webhook-senders',
      partition: '7',
    },
    ageMinutes: 27,
  },
  {
    title: 'Search p99 latency is 2.8 s',
    description:
      'The objective is 800 ms. Two of six data nodes are relocating shards after search-data-4 left the cluster.',
    severity: 'high',
    service: 'search',
    source: 'Grafana',
    labels: {
      index: 'catalog-v12',
      cluster_health: 'yellow',
      team: 'discovery',
    },
    ageMinutes: 52,
    acknowledgement: { actor: RESPONDER.userName, afterMinutes: 4 },
  },
  {
    title: 'Metrics volume will be full in 9 hours',
    description:
      '/var/lib/metrics on tsdb-2 has 41 GB free and grows by 4.5 GB an hour. A new request_id label has tripled the series count.\n\nRunbook: https://runbooks.example.com/observability/cardinality',
    severity: 'medium',
    service: 'observability',
    source: 'Prometheus',
    labels: { instance: 'tsdb-2:9100', mountpoint: '/var/lib/metrics' },
    ageMinutes: 84,
    acknowledgement: { actor: RESPONDER.userName, afterMinutes: 9 },
  },
  {
    title: 'Nightly backup did not check in',
    description:
      'The job uploads-snapshot normally reports within 40 minutes of its start. The last good snapshot is 26 hours old.',
    severity: 'medium',
    service: 'backups',
    source: 'Healthchecks',
    labels: { job: 'uploads-snapshot', host: 'vault-1' },
    ageMinutes: 135,
  },
  {
    title: 'Mail bounce rate has reached 6%',
    description:
      'Receipts bounce at four times their usual rate. Most refusals come from one provider and cite a failed DKIM check.',
    severity: 'medium',
    service: 'mailer',
    source: 'Grafana',
    labels: { stream: 'receipts', sending_domain: 'mail.example.com' },
    ageMinutes: 200,
    acknowledgement: { actor: TEAMMATE.userName, afterMinutes: 16 },
  },
  {
    title: 'TLS renewal failed for status.example.com',
    description:
      'The DNS challenge timed out on the last three attempts. The current certificate is valid for 19 more days.',
    severity: 'low',
    service: 'ingress',
    source: 'Prometheus',
    labels: { domain: 'status.example.com', challenge: 'dns-01' },
    ageMinutes: 380,
  },
  {
    title: 'Clock on build-7 is 340 ms off',
    description:
      'chronyd has had no reachable time source since the host restarted.',
    severity: 'low',
    service: 'ci-runners',
    source: 'Zabbix',
    labels: { host: 'build-7', rack: 'b4' },
    ageMinutes: 1130,
    acknowledgement: { actor: RESPONDER.userName, afterMinutes: 45 },
  },
];

export function buildOpenSamples() {
  return OPEN_SAMPLES.map(({ ageMinutes, acknowledgement, ...fields }) =>
    addHistory(fields, { ageMinutes, acknowledgement }),
  );
}
