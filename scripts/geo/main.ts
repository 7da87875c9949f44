import { Presets, SingleBar } from 'cli-progress';
import { GENERATED_GEO_DIR } from '../data-dir';
import { buildGeography } from './build-geography';
import { fetchSources, projectSources } from './fetch-sources';
import { replaceFolder } from './replace-folder';

let bar: SingleBar | undefined;

/** Ends the last bar and starts another, on standard error. A log gets a line every ten seconds. */
function startBar(label: string, unit: string) {
  bar?.stop();
  bar = new SingleBar(
    { format: `${label} {bar} {amount} ${unit}`, barsize: 24, noTTYOutput: true, notTTYSchedule: 10_000 },
    Presets.shades_classic,
  );
  bar.start(1, 0, { amount: 0 });
  return (done: number, total?: number) => {
    bar?.update(total ? done / total : 0, { amount: total ? `${done} of ${total}` : done });
  };
}

const megabytes = (bytes: number) => Math.round(bytes / 1e5) / 10;

try {
  const sourceDir = await fetchSources({
    ...projectSources(),
    onDownload({ name }) {
      const show = startBar(`Downloading the ${name}`, 'MB');
      return (received, total) => show(megabytes(received), total && megabytes(total));
    },
  });
  const onProgress = startBar('Building the geography', 'municipalities');
  await replaceFolder(GENERATED_GEO_DIR, (outDir) => buildGeography({ sourceDir, outDir, onProgress }));
  bar?.stop();
  console.error(`The geography is in ${GENERATED_GEO_DIR}.`);
} catch (error) {
  bar?.stop();
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
