#!/bin/sh
# Xcode build phase. The file is optional, and a resource that is missing would fail the build.
set -eu

source_path="$SRCROOT/GoogleService-Info.plist"
output_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"

if [ -f "$source_path" ]; then
  mkdir -p "$output_directory"
  cp "$source_path" "$output_directory/"
else
  rm -f "$output_directory/GoogleService-Info.plist"
fi
