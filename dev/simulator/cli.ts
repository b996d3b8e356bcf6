import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { DEVICE_FACTORIES_BY_PORT } from './devices';
import { FAULT_KINDS } from './faults';
import { Simulator } from './Simulator';

const POWER_CUT_DURATION_MS = 10_000;

const countSchema = v.optional(v.pipe(v.string(), v.digits(), v.toNumber()));
const flagsSchema = v.object({
  host: v.optional(v.string(), '127.0.0.1'),
  fault: v.optional(v.picklist(FAULT_KINDS)),
  line: v.optional(v.string()),
  event: countSchema,
  skip: countSchema,
  count: countSchema,
  delay: countSchema,
});

async function startSimulators() {
  const options = Object.fromEntries(
    Object.keys(flagsSchema.entries).map((name) => [name, { type: 'string' as const }]),
  );
  const flags = v.parse(flagsSchema, parseArgs({ options }).values);
  const fault = flags.fault && {
    kind: flags.fault,
    linePrefix: flags.event === undefined ? flags.line : `AT+CALEVENT=${flags.event},`,
    skipCount: flags.skip,
    requestCount: flags.count,
    delayMs: flags.delay,
  };

  const networks = [];
  for (const [port, createDevice] of DEVICE_FACTORIES_BY_PORT) {
    const simulator = await new Simulator(createDevice()).start(port, flags.host);
    simulator.setFault(fault ?? null);
    simulator.on('fault', ({ kind }) => {
      if (kind === 'powerCut') setTimeout(() => simulator.restorePower(), POWER_CUT_DURATION_MS);
    });
    networks.push(simulator.network);
  }
  console.log(`Simulated networks on ${flags.host}:`);
  console.table(networks, ['port', 'ssid', 'password', 'name']);
}

startSimulators().catch((error: unknown) => {
  console.error(String(error));
  process.exit(1);
});
