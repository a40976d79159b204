import { execSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { type ExportedBundle, findBundleViolations } from "./findBundleViolations";

const OUTPUT_DIRECTORY = "dist";

interface PlatformMetadata {
  bundle: string;
  assets: { path: string; ext: string }[];
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

function readBundle({ bundle, assets }: PlatformMetadata): ExportedBundle {
  const assetsByHash = readOutputJson<Record<string, { name: string }>>("assetmap.json");
  return {
    sizeBytes: statSync(path.join(OUTPUT_DIRECTORY, bundle)).size,
    modulePaths: readOutputJson<{ sources: string[] }>(`${bundle}.map`).sources,
    fontNames: assets
      .filter((asset) => asset.ext === "ttf" || asset.ext === "otf")
      .map((asset) => assetsByHash[path.basename(asset.path)]?.name ?? asset.path),
  };
}

// The Hermes compiler has no build for Linux on Arm.
const canCompileBytecode = process.platform !== "linux" || process.arch === "x64";
if (!canCompileBytecode) console.warn("No Hermes compiler: the size limit applies to minified JavaScript.");
const bytecodeOption = canCompileBytecode ? "" : "--no-bytecode";
execSync(`expo export --source-maps --dump-assetmap ${bytecodeOption}`, { stdio: "inherit" });

const { fileMetadata } = readOutputJson<{ fileMetadata: Record<"ios" | "android", PlatformMetadata> }>(
  "metadata.json",
);
for (const platform of ["ios", "android"] as const) {
  const bundle = readBundle(fileMetadata[platform]);
  console.log(
    `${platform}: ${bundle.sizeBytes} bytes, ${bundle.modulePaths.length} modules, ${bundle.fontNames.length} fonts`,
  );
  for (const violation of findBundleViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
