const CLUSTERS = ['prod-fra-2', 'prod-iad-1', 'prod-sin-1'];

// `{n}` stands for a host or shard number.
const INCIDENTS = [
  {
    title: 'No healthy backends behind gateway-{n}',
    description:
      'Every upstream has failed its health check for 60 seconds. Requests through gateway-{n} get a 502.',
    severity: 'critical',
    service: 'ingress',
    source: 'Prometheus',
    note: 'A config push changed the health check path. Reverted it.',
  },
  {
    title: 'Session cache {n} is evicting live keys',
    description:
      'cache-{n} is at its 12 GB memory limit and evicts 3,000 keys a second, which signs users out.',
    severity: 'high',
    service: 'auth-api',
    source: 'Grafana',
    note: 'Refresh tokens were stored without a TTL. Fixed and purged them.',
  },
  {
    title: 'Thumbnail queue {n} has stalled',
    description:
      'The oldest job has waited for 22 minutes. Workers are running but finish nothing.',
    severity: 'medium',
    service: 'media',
    source: 'Prometheus',
    note: 'A corrupt TIFF hung the decoder. Moved it to the dead-letter queue.',
  },
  {
    title: 'Card authorizations time out on pay-{n}',
    description:
      '31% of calls to the acquirer exceed the 8 s timeout. Customers see a failed payment.',
    severity: 'critical',
    service: 'billing',
    source: 'Grafana',
    note: 'Outage at the acquirer. Routed traffic to the secondary until it ended.',
  },
  {
    title: 'Node worker-{n} stopped reporting',
    description:
      'The kubelet has sent no heartbeat for five minutes. 34 pods are waiting to be rescheduled.',
    severity: 'high',
    service: 'platform',
    source: 'Prometheus',
    note: 'Kernel panic after a memory fault. Drained and replaced the node.',
  },
  {
    title: 'Build cache on build-{n} is nearly full',
    description:
      'The layer cache uses 91% of its volume. Builds slow down once pruning starts.',
    severity: 'low',
    service: 'ci-runners',
    source: 'Zabbix',
    note: 'Pruned the layers older than two weeks.',
  },
  {
    title: 'Deadlocks are rising on ledger shard {n}',
    description:
      '48 transactions were aborted in five minutes, all of them updating account_balances.',
    severity: 'high',
    service: 'ledger-db',
    source: 'Prometheus',
    note: 'The backfill locked rows in reverse order. Paused it until the fix ships.',
  },
  {
    title: 'Catalog index {n} is 40 minutes stale',
    description: 'New and edited products do not appear in search results.',
    severity: 'medium',
    service: 'search',
    source: 'Grafana',
    note: 'A mapping conflict stopped the indexer. Corrected it and replayed the feed.',
  },
  {
    title: 'Resolver dns-{n} fails one lookup in five',
    description:
      'Queries for internal zones get SERVFAIL. Clients retry on the second resolver after two seconds.',
    severity: 'high',
    service: 'network',
    source: 'Zabbix',
    note: 'The connection tracking table was full. Raised its limit.',
  },
  {
    title: 'Warehouse export {n} missed its deadline',
    description:
      'The export started on time and has run for three hours, against a usual 50 minutes.',
    severity: 'medium',
    service: 'analytics',
    source: 'Healthchecks',
    note: 'Stale statistics caused a bad query plan. Analyzed the table and reran it.',
  },
  {
    title: 'Mail relay {n} is deferring messages',
    description:
      '620 messages are deferred because a receiving provider limits our rate.',
    severity: 'low',
    service: 'mailer',
    source: 'Grafana',
    note: 'Spread the newsletter over two hours. The queue has drained.',
  },
  {
    title: 'RAID array on vault-{n} is degraded',
    description:
      'One of eight disks has dropped out of md0. The array can survive one more failure.',
    severity: 'medium',
    service: 'backups',
    source: 'Zabbix',
    note: 'Added the hot spare and ordered a replacement disk.',
  },
  {
    title: 'Webhook sender {n} is out of file descriptors',
    description:
      'The process holds 65,000 sockets, most of them in CLOSE_WAIT, and cannot open new ones.',
    severity: 'high',
    service: 'webhooks',
    source: 'Prometheus',
    note: 'Response bodies leaked on redirects. Restarted with the patched client.',
  },
];

// Returns the alert `fields` and resolution `note` for any non-negative `index`.
export function getIncident(index) {
  const { title, description, note, ...fields } =
    INCIDENTS[index % INCIDENTS.length];
  const hostNumber = (index % 12) + 1;
  const runbookUrl = `https://runbooks.example.com/${fields.service}`;
  return {
    note,
    fields: {
      ...fields,
      title: title.replace('{n}', hostNumber),
      description: `${description.replace('{n}', hostNumber)}\n\nRunbook: ${runbookUrl}`,
      labels: {
        cluster: CLUSTERS[index % CLUSTERS.length],
        environment: 'production',
        job: fields.service,
      },
    },
  };
}
