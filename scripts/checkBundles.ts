import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

const sourceMapSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ sources: v.array(v.string()) }),
);

for (const platform of ['android', 'ios']) {
  const directory = path.join('dist/_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        v.parse(sourceMapSchema, readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );

  assert(sources.includes('/App.tsx'), `The ${platform} source map does not list /App.tsx`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|e2e)\//.test(source)),
    [],
  );
  console.log(`${platform}: none of ${sources.length} modules comes from dev/, test/ or e2e/`);
}
