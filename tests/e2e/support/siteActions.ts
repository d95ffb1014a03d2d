export async function importPlotterFile(app) {
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.getButton("Import GPX file").click();
  await (await fileChooser).setFiles("tests/src/sites/fixtures/plotter.gpx");
}
