components:
  schemas:
    HomePoints:
      type: object
