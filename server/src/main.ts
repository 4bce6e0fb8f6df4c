import { Logger } from '@nestjs/common';
import { SystemClock } from './clock/system-clock.js';
import { parseConfig } from './config/app-config.js';
import { createApp } from './create-app.js';

const config = parseConfig(process.env);
const app = await createApp({ config, clock: new SystemClock() });
app.enableShutdownHooks();
await app.listen(config.port, config.host);
Logger.log(`Listening on ${await app.getUrl()}`);
