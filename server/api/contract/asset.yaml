components:
  schemas:
    HomeAssets:
      type: object
