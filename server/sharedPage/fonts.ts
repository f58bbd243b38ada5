import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { computeHash } from '../db/serialization';

const FONT_DIRECTORY = join(__dirname, '../../assets/web-fonts');
const FONT_PREFIX = '/fonts/';
const FONT_FAMILIES = ['NotoSans', 'Vazirmatn', 'NotoSansEthiopic'];
const FONT_WEIGHTS = { Regular: 400, Bold: 700 };

/** The URL holds a hash of the file, so that browsers can cache it without revalidating. */
function buildFontPath(fileName: string): string {
  const hash = computeHash(readFileSync(join(FONT_DIRECTORY, fileName)));
  return `${FONT_PREFIX}${fileName}?v=${hash.slice(0, 8)}`;
}

const FONT_FACES = FONT_FAMILIES.flatMap(family =>
  Object.entries(FONT_WEIGHTS).map(([weightName, weight]) => ({
    family,
    weight,
    path: buildFontPath(`${family}-${weightName}.woff2`),
  })),
);

/** A browser downloads a declared face only when visible text uses it. */
export function buildFontFaceRules(publicUrl: string): string[] {
  const basePath = new URL(publicUrl).pathname.replace(/\/$/, '');
  return FONT_FACES.map(
    ({ family, weight, path }) =>
      `@font-face{font-family:${family};font-weight:${weight};font-display:swap;` +
      `src:url("${basePath}${path}")}`,
  );
}

export async function fontRoutes(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: FONT_DIRECTORY,
    prefix: FONT_PREFIX,
    wildcard: false,
    globIgnore: ['README.md'],
    decorateReply: false,
    maxAge: '1y',
    immutable: true,
  });
}
