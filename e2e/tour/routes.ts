import { build } from 'esbuild';

/** Each route's path, from the app's own table. The screens are left out, as Node cannot run them. */
export async function readPaths() {
  const withoutScreens = {
    name: 'without-screens',
    setup(bundler) {
      bundler.onLoad({ filter: /./ }, ({ path }) =>
        path.endsWith('routes.ts') ? undefined : { contents: 'module.exports = {}' },
      );
    },
  };
  const { outputFiles } = await build({
    entryPoints: ['src/app/routes.ts'],
    bundle: true,
    write: false,
    globalName: 'app',
    plugins: [withoutScreens],
  });
  const routes = new Function(`${outputFiles[0].text}; return app.ROUTES`)();
  return Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
}

/** Matches the addresses that a path such as `documents/:id` stands for. */
export function addressOf(path) {
  if (path === '') return /\/$/;
  const pattern = path.replace(/\/:\w+\?/g, '(/[^/?]+)*').replace(/:\w+/g, '[^/?]+');
  return new RegExp(`\\?/${pattern}(\\?.*)?$`);
}
