import { join } from 'node:path';
import xcode from 'xcode';
import { ROOT_DIRECTORY } from './projectFiles';

const project = xcode
  .project(join(ROOT_DIRECTORY, 'ios/Pagebell.xcodeproj/project.pbxproj'))
  .parseSync();
const objectsById = Object.assign(
  {},
  ...Object.values(project.hash.project.objects),
);
const target = project.getFirstTarget().firstTarget;

function resolveReferences(references) {
  return references.map(({ value: id }) => objectsById[id]);
}

export function listUnresolvedIds() {
  const ids = JSON.stringify(objectsById).match(/\b[0-9A-F]{24}\b/g);
  return ids.filter(id => !(id in objectsById));
}

export function getBuildPhases(phaseType) {
  return resolveReferences(target.buildPhases).filter(
    phase => phase.isa === `PBX${phaseType}BuildPhase`,
  );
}

export function listBuildPhaseFiles(phaseType) {
  return getBuildPhases(phaseType)
    .flatMap(phase => resolveReferences(phase.files))
    .map(buildFile => join('ios', objectsById[buildFile.fileRef].path))
    .sort();
}

export function getBuildSettings(configurationName) {
  const { buildConfigurations } = objectsById[target.buildConfigurationList];
  return resolveReferences(buildConfigurations).find(
    ({ name }) => name === configurationName,
  ).buildSettings;
}
