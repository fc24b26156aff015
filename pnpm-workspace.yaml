packages:
  - domain
  - frontend
  - backend
nodeLinker: hoisted
allowBuilds:
  node: true
  esbuild: true
  exifreader: false
  unrs-resolver: true
overrides:
  '@react-native/metro-config': 0.86.3
minimumReleaseAgeExclude:
  - zod@4.7.3
