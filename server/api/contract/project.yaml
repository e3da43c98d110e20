components:
  schemas:
    HomeProjects:
      type: object
