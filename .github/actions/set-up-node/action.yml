name: Set up Node
description: Installs Node and the locked npm dependencies.

runs:
  using: composite
  steps:
    - uses: actions/setup-node@8fccf151e3ba8038c300f83b40c8fd1e94f9c5ce # v7.2.0
      with:
        node-version: 24
        # The release workflow must not restore a cache that another workflow wrote.
        package-manager-cache: false
    - run: npm ci
      shell: bash
