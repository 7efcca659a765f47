import { startRinkServer } from '../rink/rinkServer';
import { SAMPLE_TRANSPONDER_ID } from '../sampleData';
import { compileDevProgram, runProgram } from './kotlin';
import { runCommand } from './runCommand';

runCommand(async () => {
  const server = await startRinkServer();
  try {
    const program = compileDevProgram('LapListPrinter', [server.feedUrl, SAMPLE_TRANSPONDER_ID]);
    console.log(`Recording ${SAMPLE_TRANSPONDER_ID} from ${server.feedUrl}. Press Ctrl+C to stop.`);
    return await runProgram(program);
  } finally {
    server.close();
  }
});
