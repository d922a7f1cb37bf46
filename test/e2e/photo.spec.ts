import { imageCollection } from "@/core/images/models/image.model";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { setVisionMode } from "../support/fake-vision";
import { createPngBytes } from "../support/menu-data";
import { expect, test } from "./fixtures";
import { takePhoto } from "./screens/camera";
import { expectNoAccessibilityViolations, getButton, getText, openFromHub } from "./screens/common";
import { chooseFile, getTextField, openDish, saveDish } from "./screens/menu";

test.afterEach(() => setVisionMode("dish"));

test("a photo becomes a suggested dish and its picture", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("manager"), { permissions: ["camera"] });
  await openFromHub(page, "Menu");
  await getButton(page, "Suggest from photo").click();
  await takePhoto(page);
  await expect(getTextField(page, "Dish name")).toHaveValue("Stand-in Thali");
  await getTextField(page, "Dish name").fill("House Thali");
  await getTextField(page, "Price").fill("320");
  await saveDish(page);

  const [image] = await restaurant.listDocuments(imageCollection);
  expect(await restaurant.listDocuments(menuItemCollection)).toContainEqual(
    expect.objectContaining({ name: "House Thali", categoryId: "mains", imageId: image?.id }),
  );
});

test("a picked image that is not food opens the form with the photo kept", async ({
  restaurant,
  openDevice,
}) => {
  await setVisionMode("notFood");
  const page = await openDevice(restaurant.getEmail("manager"));
  await openFromHub(page, "Menu");
  await getButton(page, "Suggest from photo").click();
  await chooseFile(page, "Choose image", {
    name: "wall.png",
    mimeType: "image/png",
    buffer: createPngBytes(),
  });

  await expect(getText(page, /^That doesn’t look like food or drink\. The photo is kept/)).toBeVisible();
  await expect(getTextField(page, "Dish name")).toHaveValue("");
  await expect(page.getByRole("img", { name: "Photo" })).toBeVisible();
});

test("without camera permission the camera is hidden and settings are offered", async ({
  restaurant,
  openDevice,
}) => {
  const page = await openDevice(restaurant.getEmail("manager"), { permissions: [] });
  await openFromHub(page, "Menu");
  await getButton(page, "Suggest from photo").click();

  await expect(getButton(page, "Open settings")).toBeVisible();
  await expect(getButton(page, "Take photo")).toBeHidden();
  await expectNoAccessibilityViolations(page);
  await getButton(page, "Open settings").click();
  await expect(getText(page, /tap the icon beside the address/)).toBeVisible();
});

test("an existing dish gets a picture from the camera", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("manager"), { permissions: ["camera"] });
  await openFromHub(page, "Menu");
  await openDish(page, "Butter Naan");
  await getButton(page, "Camera").click();
  await takePhoto(page);
  await saveDish(page);
  expect((await restaurant.getDocument(menuItemCollection, "naan")).imageId).not.toBeNull();
});
