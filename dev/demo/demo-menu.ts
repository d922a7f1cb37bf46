import type { Diet } from "@/core/menu/models/menu-item.model";
import type { ModifierGroup } from "@/core/menu/models/modifier.model";

function createGroup(
  name: string,
  required: boolean,
  max: number,
  rupeesByOption: Record<string, number>,
): ModifierGroup {
  const options = Object.entries(rupeesByOption).map(([option, rupees]) => ({
    name: option,
    priceDelta: rupees * 100,
  }));
  return { id: name.toLowerCase(), name, required, min: required ? 1 : 0, max, options };
}

const SPICE = createGroup("Spice", false, 1, { Mild: 0, Medium: 0, "Extra spicy": 0 });
const PORTION = createGroup("Portion", true, 1, { Half: 0, Full: 140 });
const TOPPINGS = createGroup("Toppings", false, 3, { Cheese: 40, Ghee: 25, Podi: 20 });
const STYLE = createGroup("Style", true, 1, { Sweet: 0, Salted: 0, Mixed: 0 });

type DemoDish = [
  name: string,
  rupees: number,
  diet: Diet,
  description: string,
  modifierGroups?: ModifierGroup[],
];

export const DEMO_MENU: { category: string; station: string; dishes: DemoDish[] }[] = [
  {
    category: "Starters",
    station: "Kitchen",
    dishes: [
      ["Samosa", 80, "veg", "Two, with tamarind chutney"],
      ["Onion Pakora", 120, "veg", "Gram-flour fritters"],
      ["Papdi Chaat", 130, "veg", "Crisps, yoghurt and three chutneys"],
      ["Gobi Manchurian", 210, "veg", "Cauliflower in chilli and soy", [SPICE]],
      ["Chilli Paneer", 260, "veg", "Tossed with peppers and spring onion", [SPICE]],
      ["Chicken 65", 280, "nonVeg", "Fried with curry leaves", [SPICE]],
      ["Amritsari Fish", 360, "nonVeg", "In a carom-seed batter"],
      ["Tomato Shorba", 130, "veg", "A light soup with coriander"],
    ],
  },
  {
    category: "Tandoor",
    station: "Grill",
    dishes: [
      ["Paneer Tikka", 290, "veg", "Charred with onion and peppers", [SPICE]],
      ["Tandoori Mushroom", 260, "veg", "Stuffed and smoked"],
      ["Hara Bhara Kebab", 220, "veg", "Spinach and pea patties"],
      ["Chicken Tikka", 330, "nonVeg", "Boneless thigh in a red marinade", [SPICE]],
      ["Malai Tikka", 350, "nonVeg", "Chicken with cream and cardamom"],
      ["Tandoori Chicken", 320, "nonVeg", "On the bone", [PORTION, SPICE]],
      ["Mutton Seekh Kebab", 390, "nonVeg", "Minced with green chilli"],
      ["Tandoori Prawns", 540, "nonVeg", "With mustard and lime"],
    ],
  },
  {
    category: "Curries",
    station: "Kitchen",
    dishes: [
      ["Dal Makhani", 250, "veg", "Black lentils, simmered overnight"],
      ["Dal Tadka", 200, "veg", "Yellow lentils with cumin and garlic"],
      ["Paneer Butter Masala", 300, "veg", "In tomato and cashew gravy", [SPICE]],
      ["Paneer Tikka Masala", 320, "veg", "Grilled paneer in onion gravy", [SPICE]],
      ["Palak Paneer", 280, "veg", "With spinach and garlic"],
      ["Chana Masala", 220, "veg", "Chickpeas with dried mango"],
      ["Malai Kofta", 290, "veg", "Dumplings in a mild white gravy"],
      ["Egg Curry", 220, "egg", "Two eggs in a home-style gravy", [SPICE]],
      ["Butter Chicken", 380, "nonVeg", "Tandoori chicken in makhani sauce", [SPICE]],
      ["Mutton Rogan Josh", 460, "nonVeg", "With Kashmiri chilli and fennel", [SPICE]],
      ["Goan Fish Curry", 420, "nonVeg", "With coconut and kokum"],
    ],
  },
  {
    category: "Breads",
    station: "Grill",
    dishes: [
      ["Tandoori Roti", 35, "veg", "Whole wheat"],
      ["Butter Naan", 60, "veg", ""],
      ["Garlic Naan", 75, "veg", ""],
      ["Cheese Naan", 110, "veg", ""],
      ["Laccha Paratha", 70, "veg", "Layered whole wheat"],
      ["Aloo Kulcha", 95, "veg", "Stuffed with spiced potato"],
    ],
  },
  {
    category: "Rice",
    station: "Kitchen",
    dishes: [
      ["Steamed Rice", 120, "veg", ""],
      ["Jeera Rice", 160, "veg", "Basmati with cumin"],
      ["Curd Rice", 140, "veg", "With mustard seeds and pomegranate"],
      ["Veg Biryani", 180, "veg", "Served with raita", [PORTION, SPICE]],
      ["Egg Biryani", 190, "egg", "Served with raita", [PORTION, SPICE]],
      ["Chicken Biryani", 230, "nonVeg", "Hyderabadi dum style", [PORTION, SPICE]],
      ["Mutton Biryani", 310, "nonVeg", "Hyderabadi dum style", [PORTION, SPICE]],
      ["Boondi Raita", 80, "veg", ""],
    ],
  },
  {
    category: "South Indian",
    station: "Kitchen",
    dishes: [
      ["Idli", 90, "veg", "Three, with sambar and chutney"],
      ["Medu Vada", 100, "veg", "Two, with sambar and chutney"],
      ["Plain Dosa", 110, "veg", "", [TOPPINGS]],
      ["Masala Dosa", 140, "veg", "With potato filling", [TOPPINGS]],
      ["Rava Dosa", 150, "veg", "Crisp semolina", [TOPPINGS]],
      ["Onion Uttapam", 140, "veg", "", [TOPPINGS]],
    ],
  },
  {
    category: "Desserts",
    station: "Kitchen",
    dishes: [
      ["Gulab Jamun", 100, "veg", "Two, served warm"],
      ["Rasmalai", 130, "veg", "In saffron milk"],
      ["Gajar Halwa", 140, "veg", "Carrot, ghee and almonds"],
      ["Pista Kulfi", 120, "veg", ""],
      ["Kheer", 110, "veg", "Rice pudding with cardamom"],
    ],
  },
  {
    category: "Drinks",
    station: "Bar",
    dishes: [
      ["Masala Chai", 50, "veg", ""],
      ["Filter Coffee", 70, "veg", ""],
      ["Sweet Lassi", 100, "veg", ""],
      ["Mango Lassi", 130, "veg", ""],
      ["Masala Chaas", 70, "veg", "Spiced buttermilk"],
      ["Fresh Lime Soda", 90, "veg", "", [STYLE]],
      ["Cola", 60, "veg", "300 ml"],
      ["Mineral Water", 30, "veg", "1 litre"],
    ],
  },
];
