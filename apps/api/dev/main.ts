import { parseServerConfig, parseWmataConfig } from '../config/config';
import { createWmataFeed } from '../feeds/wmata-feed';
import { createLogger } from '../monitoring/logger';
import { runUntilTerminated } from '../process-lifecycle';
import { startServer } from '../server';
import { corsMiddleware } from './cors';
import { ensureDatabase } from './database';
import { loadDevelopmentEnvironment } from './environment';
import { createSimulatedFeed } from './simulation/simulated-feed';
import { seedSimulatedHistory } from './simulation/simulated-history';

await runUntilTerminated(async () => {
  const environment = loadDevelopmentEnvironment();
  const config = parseServerConfig(environment);
  const clock = Date.now;
  const dataSource = environment.WMATA_API_KEY ? 'real' : 'simulated';
  const feed =
    dataSource === 'real'
      ? createWmataFeed({ ...parseWmataConfig(environment), clock })
      : createSimulatedFeed({ clock });

  // One database for each source, so that simulated trains never enter the learned travel times.
  const databaseUrl = await ensureDatabase(`pylon_dev_${dataSource}`);
  const logger = createLogger(config.logLevel);
  if (dataSource === 'simulated') await seedSimulatedHistory(databaseUrl, clock(), logger);

  const server = await startServer({
    config: { ...config, databaseUrl },
    feed,
    clock,
    logger,
    middleware: corsMiddleware,
  });
  console.log(`Serving ${dataSource} trains at http://localhost:${server.port}`);
  return server;
});
