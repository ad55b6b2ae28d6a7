import { replayFile } from './replayFile';

// npm runs scripts in the package root, and passes the caller's directory as INIT_CWD.
const result = replayFile(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
process.stdout.write(result.stdout);
process.stderr.write(result.stderr);
process.exitCode = result.exitCode;
