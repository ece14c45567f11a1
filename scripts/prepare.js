// npm runs `prepare` both on an install in a clone and when it makes a package of a git URL. Only
// the second needs a build, and there npm works for a project other than this one.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const project = process.env.npm_config_local_prefix;
if (project && realpathSync(project) !== realpathSync('.')) {
  execSync('npm run build', { stdio: 'inherit' });
}
