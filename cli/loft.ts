const USAGE = `Usage:
  npm run -s loft -- plan JOBS.json --ms N [--out DIR]
  npm run -s loft -- shade SITES.json
  npm run -s loft -- read FILE [--rolls] [--sheet NAME] [--unit U] [--roll-width MM]`;

async function run([command, ...args]: string[]): Promise<void> {
  // npm starts scripts in the package's folder, but the paths were typed in the user's.
  process.chdir(String(process.env.INIT_CWD ?? '.'));
  if (command === 'plan') return (await import('./plan')).plan(args);
  if (command === 'read') return (await import('./read')).read(args);
  if (command === 'shade') return (await import('./shade')).shade(args);
  throw new Error(USAGE);
}

run(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
