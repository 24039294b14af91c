// npm runs this after installing a checkout, and when another project installs this one from a
// git URL. Only that project needs the web build now.
import { execSync } from 'node:child_process';

if (process.env.npm_config_local_prefix !== process.cwd()) {
  execSync('npm run build:web', { stdio: 'inherit' });
}
