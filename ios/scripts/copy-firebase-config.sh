#!/bin/sh
# Xcode build phase: bundles GoogleService-Info.plist if there is one. As an ordinary resource, the
# file would fail every build that lacks it.
set -eu

config_path="$SRCROOT/GoogleService-Info.plist"
resources_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"

if [ -f "$config_path" ]; then
  mkdir -p "$resources_directory"
  cp "$config_path" "$resources_directory"
fi
