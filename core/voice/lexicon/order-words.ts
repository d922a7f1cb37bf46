import { splitWords } from "../rules/split-words";

function createWordSet(words: string): ReadonlySet<string> {
  return new Set(splitWords(words));
}

export const CONJUNCTIONS = createWordSet("and n aur or our end और एंड ऐंड एण्ड");

export const SEPARATORS = createWordSet("then also plus phir fir next but tatha lekin फिर तथा प्लस लेकिन");

/** Hindi linking particles, which speakers add to and drop from names freely: "gajar (ka) halwa". */
export const PARTICLES = createWordSet(
  "ka ki ke wala wali wale vala vali vale waala waali का की के वाला वाली वाले",
);

export const WITH_WORDS = createWordSet("with विद विथ");

/** Words between a count and its dish: "two plates of idli". */
export const UNITS = createWordSet(`
  plate plates piece pieces pc pcs cup cups glass glasses bowl bowls bottle bottles cans portion portions serving
  servings orders scoop scoops slice slices packet packets pint pints nos number numbers quantity qty times x into
  of katori katora gilas botal please प्लेट प्लेट्स प्लेटें पीस कप गिलास ग्लास कटोरी कटोरा बाउल बोतल बॉटल पैकेट प्लीज
`);

/** A number before one of these is a size, not a count. */
export const MEASURES = createWordSet("ml inch inches gram grams gm g एमएल इंच ग्राम");

export const FILLERS = createWordSet(`
  i id ill im ive we wed well weve were you youll he hed hell she shed shell they theyd theyll it its me us him her
  them my your his their the this that thats these those there here is are was am be been will would shall should
  can could may might must have has had having get gets got getting give gives gimme bring take takes taking want
  wants wanted wanna gonna need needs needed like likes love add adding put send make makes made keep serve try
  order ordered ordering place note write go going start begin finish let lets lemme see think guess say said says
  ask asked asking just only some any all each both as at in on by from up out about so if what how
  ok okay alright right yes yeah yep ya sure fine good great nice cool hi hello hey oh ah uh um umm uhh uhm er erm
  hmm hm mm actually basically maybe perhaps probably really kindly pls plz thanks thank thankyou sorry excuse wait listen
  sir madam maam boss bro brother buddy dear chef waiter captain anna guest guests customer customers gentleman lady
  kid kids friend friends everyone table kitchen now today tonight morning afternoon evening again first last lastly finally
  later after afterwards followed before along together quick quickly fast soon asap urgent urgently immediately
  away ready done enough else thing things starter starters main mains course dessert desserts drink drinks eat side
  over under around near inside outside upstairs down back off than when while where which who because since until
  prefer prefers choose pick grab fetch share sharing throw include including prepare fire tell told come comes
  did does mean know look looks sounds feel fancy wish require required bringing giving sending making
  nicely properly freshly simply definitely certainly possibly possible instead anyway however already still yet even
  total totally altogether additional additionally other same second third once whenever everything something
  anything nothing man lad folks guys people person party family wife husband madame mam miss mister lunch dinner
  perfect awesome cheers mate yo yup hurry youd wanting itll thatll whats theres heres
  bhai bhaiya bhaiyya bhaisaab bhaisahab sahab saab ji yaar arre arey haan han ha acha accha achha theek thik bas
  mujhe muje mereko mere mera meri hume humein hamein hame humko hamko hum hamare humare aap inko unko inke unke iske uske
  liye lie chahiye chaiye chahie de dena dedo dijiye dijie dijiyega dein dega dene la lana laana lao laao lado laiye le lo
  lena lenge lunga aana aao aaiye lekar leke kar karo karna kardo kijiye bhej bhejo bhejna bhejdo laga lagao lagana
  bana banao rakhna dalna daalna daalo hai hain ho hoga tha bhi toh na ko se mein pe par saath sath baad
  pehle abhi ab jaldi fatafat zara jara suno suniye ye yeh wo woh kya milega milegi sirf kripya dhanyavad shukriya namaste
  भाई भैया भइया साहब सर जी यार अरे हां अच्छा ठीक ओके बस मुझे मेरे मेरा मेरी हमें हमको हम हमारे आप इनको उनको इनके उनके
  इसके उसके लिए लिये चाहिए चाहिये दे देना दें देदो दीजिए दीजिये ला लाना लाओ लाइए लाइये ले लो लेना लेंगे आना आओ आइए लेकर कर करो करना
  करें कीजिए भेज भेजो भेजना लगा लगाओ लगाना बना बनाओ रखना डालना डालो है हैं हो भी ही तो ना को से में मैं पे पर साथ बाद पहले
  अभी अब जल्दी फटाफट जरा सुनो सुनिए ये यह वो क्या मिलेगा मिलेगी सिर्फ कृपया धन्यवाद शुक्रिया नमस्ते ऑर्डर आर्डर ऐड थैंक यू हेलो
`);

/** Degree words that also rule out the option or dish that follows them. */
export const LEADING_NEGATIONS = createWordSet(
  "no not without dont less skip hold avoid remove cancel bina bagair बिना बगैर नो विदाउट लेस",
);

export const TRAILING_NEGATIONS = createWordSet("nahi nahin nai mat नहीं नही मत");

export const DEGREE_WORDS = createWordSet(`
  extra more very little bit slightly light low lots lot much kam zyada jyada jada thoda thodi bahut bilkul ekdum
  एक्स्ट्रा एक्सट्रा कम ज्यादा थोड़ा थोड़ी बहुत बिल्कुल एकदम
`);

export const SIZES = createWordSet(`
  half full quarter small medium large regular big aadha adha aadhi adhi chhota chota chhoti choti badi
  हाफ फुल स्मॉल मीडियम लार्ज रेगुलर आधा आधी छोटा छोटी बड़ी
`);

/** Instructions that never turn one dish into another. */
export const INSTRUCTIONS = createWordSet(`
  spicy spice mild strong chilled warm jain parcel pack packed takeaway separate separately welldone
  sugarfree sugarless glutenfree dairyfree nutfree oilfree eggless
  teekha tikha teekhi tikhi teekhe garam garma garmagaram thanda thandi thande kadak alag
  स्पाइसी तीखा तीखी तीखे गरम गर्म गरमा ठंडा ठंडी ठंडे कड़क अलग जैन पार्सल पैक
`);

/** Instructions after a dish, but part of a name before one: "dosa crispy", "crispy corn". */
export const PREPARATIONS = createWordSet(`
  hot cold sweet salted salty plain dry gravy crispy crisp soft boneless meetha meethi namkeen मीठा मीठी नमकीन
`);

/** Words that may precede a name, or be dropped from its start, without naming another dish. */
export const NEUTRAL_PREFIXES = createWordSet(
  "plain plane sada saada sadi normal simple fresh hot सादा सादी प्लेन",
);

export const INGREDIENTS = createWordSet(`
  onion onions garlic ginger tomato tomatoes chilli chili chilly chillies pepper capsicum coriander mushroom
  mushrooms olives nuts peanuts salt sugar oil ghee butter cheese cream milk ice lemon masala mayo sauce ketchup
  chutney gravy pyaz pyaaz pyaj lehsun lahsun adrak tamatar mirch mirchi dhaniya namak cheeni chini shakkar tel
  makkhan doodh baraf nimbu प्याज लहसुन अदरक टमाटर मिर्च मिर्ची धनिया नमक चीनी शक्कर तेल घी मक्खन बटर दूध बर्फ मसाला चटनी
`);

/** Words that end names but do not stand for them: "chai" can mean Masala Chai, "puri" does not mean Pani Puri. */
export const GENERIC_NAME_ENDINGS = createWordSet(`
  chicken mutton fish prawn prawns egg paneer aloo gobi matar palak corn mushroom potato veg masala curry fry puri
  pav bhaji sambar chocolate cheese butter cream beer 65
`);

/** Words that speakers drop from the end of a name: "idli" for Idli Sambar. */
export const OPTIONAL_NAME_ENDINGS = createWordSet("sambar sambhar chutney dry gravy bottle plate");

/** Food words that speakers drop from a longer name: "mutton biryani" for Hyderabadi Mutton Biryani. */
export const OPTIONAL_QUALIFIERS = createWordSet(`
  veg vegetable fresh plain special hyderabadi amritsari kashmiri goan
`);
