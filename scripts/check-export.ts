import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const EXPORT_DIRECTORY = 'dist'
const PLATFORMS = ['ios', 'android'] as const
const MEGABYTE = 1_000_000
const BYTECODE_BUDGET_BYTES = 7 * MEGABYTE
const ASSET_BUDGET_BYTES = 4 * MEGABYTE
const NON_RELEASE_SOURCE_PATTERN = /^\/?(dev|test)\/|^\/?(src|app)\/.*(__tests__\/|\.test\.)/
const RELEASE_ENTRY_PATTERN = /^\/?index\.tsx$/

type Platform = (typeof PLATFORMS)[number]

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>
}

function readExportedJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, filePath), 'utf8'))
}

function getExportedSize(filePath: string): number {
  return statSync(path.join(EXPORT_DIRECTORY, filePath)).size
}

function formatSize(byteCount: number): string {
  return `${(byteCount / MEGABYTE).toFixed(2)} MB`
}

/** Prints the sizes of the `platform` export and returns its violations. */
function checkPlatform(platform: Platform): string[] {
  const { bundle, assets } =
    readExportedJson<ExportMetadata>('metadata.json').fileMetadata[platform]
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`)
  const assetPaths = [...new Set(assets.map((asset) => asset.path))]
  const bytecodeBytes = getExportedSize(bundle)
  const assetBytes = assetPaths.reduce((total, assetPath) => total + getExportedSize(assetPath), 0)
  console.log(
    `${platform}: bytecode ${formatSize(bytecodeBytes)}, ${assetPaths.length} assets ${formatSize(assetBytes)}`,
  )

  const violations = sources
    .filter((source) => NON_RELEASE_SOURCE_PATTERN.test(source))
    .map((source) => `the bundle contains ${source}`)
  // Both patterns assume paths relative to the project root. This fails if that format changes.
  if (!sources.some((source) => RELEASE_ENTRY_PATTERN.test(source))) {
    violations.push('the source map does not list index.tsx')
  }
  if (bytecodeBytes > BYTECODE_BUDGET_BYTES) {
    violations.push(`bytecode exceeds ${formatSize(BYTECODE_BUDGET_BYTES)}`)
  }
  if (assetBytes > ASSET_BUDGET_BYTES) {
    violations.push(`assets exceed ${formatSize(ASSET_BUDGET_BYTES)}`)
  }
  return violations.map((violation) => `${platform}: ${violation}`)
}

const violations = PLATFORMS.flatMap(checkPlatform)
for (const violation of violations) console.error(violation)
process.exitCode = violations.length > 0 ? 1 : 0
