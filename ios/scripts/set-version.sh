#!/bin/sh
# Xcode build phase: writes the version from package.json into the built app's Info.plist.
set -eu

cd "$SRCROOT/.."
version=$("$NODE_BINARY" --print "require('./package.json').version")
info_plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

plutil -replace CFBundleShortVersionString -string "$version" "$info_plist_path"
plutil -replace CFBundleVersion -string "$version" "$info_plist_path"
