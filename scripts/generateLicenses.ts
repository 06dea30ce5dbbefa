import { execFileSync } from "node:child_process";
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

// Lists the packages in the phone bundles, found through the source maps of `npm run build`.

const ROOT_DIRECTORY = path.join(__dirname, "..");
const BUNDLE_DIRECTORY = path.join(ROOT_DIRECTORY, "dist");
const OUTPUT_PATH = path.join(
  ROOT_DIRECTORY,
  "src/screens/about/dependencyLicenses.json",
);
const PACKAGE_PATH = /^\/?((?:.*\/)?node_modules)\/((?:@[^/]+\/)?[^./][^/]*)\//;

interface ReportEntry {
  name: string;
  installedVersion: string;
  licenseType: string;
  author: string;
}

const readJson = <T>(filePath: string) =>
  JSON.parse(readFileSync(filePath, "utf8")) as T;

/** Maps each node_modules directory to the names of its shipped packages. */
function listShippedPackages(): Map<string, Set<string>> {
  // A direct dependency can ship native code without contributing JavaScript.
  const { dependencies } = readJson<{ dependencies: object }>(
    path.join(ROOT_DIRECTORY, "package.json"),
  );
  const packages = new Map([
    ["node_modules", new Set(Object.keys(dependencies))],
  ]);

  const sourceMapPaths = readdirSync(BUNDLE_DIRECTORY, {
    recursive: true,
    encoding: "utf8",
  }).filter((name) => name.endsWith(".map"));
  for (const sourceMapPath of sourceMapPaths) {
    for (const source of readJson<{ sources: string[] }>(
      path.join(BUNDLE_DIRECTORY, sourceMapPath),
    ).sources) {
      const [, directory, name] = PACKAGE_PATH.exec(source) ?? [];
      if (directory && name)
        packages.set(
          directory,
          (packages.get(directory) ?? new Set<string>()).add(name),
        );
    }
  }
  return packages;
}

/** license-report reads a manifest's direct dependencies, so it is given one that lists `names`. */
function runLicenseReport(
  modulesDirectory: string,
  names: Set<string>,
): ReportEntry[] {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), "licenses-"));
  const manifestPath = path.join(projectDirectory, "package.json");
  symlinkSync(
    modulesDirectory,
    path.join(projectDirectory, "node_modules"),
    "junction",
  );
  writeFileSync(
    manifestPath,
    JSON.stringify({
      dependencies: Object.fromEntries(
        Array.from(names, (name) => [name, "*"]),
      ),
    }),
  );

  const fieldFlags = ["name", "installedVersion", "licenseType", "author"].map(
    (field) => `--fields=${field}`,
  );
  const output = execFileSync(
    process.execPath,
    [
      require.resolve("license-report"),
      `--package=${manifestPath}`,
      ...fieldFlags,
    ],
    { encoding: "utf8" },
  );
  rmSync(projectDirectory, { recursive: true });
  return JSON.parse(output) as ReportEntry[];
}

function readLicenseText(packageDirectory: string): string | undefined {
  const fileName = readdirSync(packageDirectory).find((name) =>
    /^licen[cs]e/i.test(name),
  );
  if (!fileName) return undefined;
  // Unwraps hard line breaks, which would break badly on a narrow screen.
  const paragraphs = readFileSync(path.join(packageDirectory, fileName), "utf8")
    .trim()
    .split(/\n\s*\n/);
  return paragraphs
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .join("\n\n");
}

const licenses = Array.from(listShippedPackages())
  .flatMap(([directory, names]) =>
    runLicenseReport(path.join(ROOT_DIRECTORY, directory), names).map(
      ({ name, installedVersion, licenseType, author }) => ({
        id: `${name}@${installedVersion}`,
        name,
        version: installedVersion,
        license: licenseType,
        text:
          readLicenseText(path.join(ROOT_DIRECTORY, directory, name)) ??
          [licenseType, author].filter((line) => line !== "n/a").join("\n\n"),
      }),
    ),
  )
  .filter(
    (entry, index, entries) =>
      entries.findIndex(({ id }) => id === entry.id) === index,
  )
  .sort((left, right) => left.name.localeCompare(right.name, "en"));

writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
