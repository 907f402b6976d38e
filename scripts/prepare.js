// Builds the package when it is packed or installed from git, which may be in a bare clone.
const { execSync } = require('node:child_process');
const { existsSync } = require('node:fs');

const { env } = process;
const isGlobalFromGit = env.npm_config_global === 'true' && '_PACOTE_NO_PREPARE_' in env;

// npm would leave the command as a link into a clone that it then deletes.
if (isGlobalFromGit && env.npm_config_install_links !== 'true') {
  console.error('To install Rigyard globally from git, add --install-links.');
  process.exit(1);
}

// These describe the outer install, and would send the build's own tools there too.
for (const name of ['global', 'prefix', 'install_links']) delete env[`npm_config_${name}`];

if (!existsSync('node_modules/wireit')) require('./install');
execSync('npm run build', { stdio: 'inherit' });
