@import "./base.css";
@import "./header.css";
@import "./menu.css";
@import "./sheet.css";
